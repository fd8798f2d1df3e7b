import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/account/AddressFields';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { InlineError } from '@/components/ui/ErrorState';
import { RadioCard, RadioGroup } from '@/components/ui/RadioCard';
import { Row, Stack } from '@/components/ui/Stack';
import { useLocalName } from '@/i18n/language';
import { useAddresses } from '@/services/addresses';
import { useShowrooms } from '@/services/shop';

import { type CheckedChange, typedAddress, type TypedChange } from './typedFields';

type Form = UseFormReturn<TypedChange, unknown, CheckedChange>;

function SavedAddresses({ form }: { form: Form }) {
  const { t } = useTranslation('changes');
  const { data: addresses = [] } = useAddresses();
  if (addresses.length === 0) return null;
  return (
    <Stack gap="xs">
      <AppText strong>{t('place.saved')}</AppText>
      <Row wrap>
        {addresses.map((address) => (
          <Chip
            key={address.id}
            label={address.label ?? address.city}
            onPress={() => form.setValue('place.address', typedAddress(address))}
          />
        ))}
      </Row>
    </Stack>
  );
}

/** Every way to receive the order as one list, so that a showroom is one tap away. */
export function PlaceEditor({ form, forStaff }: { form: Form; forStaff: boolean }) {
  const { t } = useTranslation('changes');
  const localName = useLocalName();
  const { data: showrooms, error, refetch } = useShowrooms();
  const { control } = form;
  const fulfilment = useController({ control, name: 'place.fulfilment' }).field;
  const showroomId = useController({ control, name: 'place.showroomId' }).field;
  const delivers = fulfilment.value === 'delivery';

  return (
    <Stack>
      <RadioGroup label={t('place.title')}>
        {showrooms?.map(({ id, addressAr, addressEn, ...names }) => (
          <RadioCard
            key={id}
            icon={Store}
            title={localName(names)}
            detail={t('place.pickup', {
              address: localName({ nameAr: addressAr, nameEn: addressEn }),
            })}
            selected={!delivers && id === showroomId.value}
            onPress={() => {
              showroomId.onChange(id);
              fulfilment.onChange('pickup');
            }}
            testID="to-showroom"
          />
        ))}
        <RadioCard
          icon={Truck}
          title={t('place.delivery')}
          detail={t('place.fee')}
          selected={delivers}
          onPress={() => fulfilment.onChange('delivery')}
          testID="to-address"
        />
      </RadioGroup>
      {!showrooms && <InlineError error={error} onRetry={() => void refetch()} />}
      {delivers && !forStaff && <SavedAddresses form={form} />}
      {delivers && <AddressFields control={control} prefix="place.address." withPhone />}
    </Stack>
  );
}
