import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/account/AddressFields';
import { useAddressText } from '@/components/account/addressText';
import { useDaysText } from '@/components/shop/useDaysText';
import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { RadioCard, RadioGroup } from '@/components/ui/RadioCard';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocalName } from '@/i18n/language';
import { changeDraft } from '@/stores/checkoutDraft';
import { rememberGovernorate } from '@/stores/preferences';
import { useUser } from '@/stores/session';
import { money } from '@/utils/format';

import { type Choices, governorateIn, type Offered } from './choices';
import { FulfilmentTiles } from './FulfilmentTiles';
import type { TypedControl } from './useTypedFields';

interface Props {
  offered: Offered;
  choices: Choices;
}

function Showrooms({ offered, choices }: Props) {
  const { t } = useTranslation('checkout');
  const localName = useLocalName();
  return (
    <RadioGroup label={t('showroom')}>
      {offered.showrooms.map(({ id, addressAr, addressEn, ...names }) => (
        <RadioCard
          key={id}
          title={localName(names)}
          detail={localName({ nameAr: addressAr, nameEn: addressEn })}
          selected={id === choices.showroom?.id}
          onPress={() => changeDraft({ showroomId: id })}
        />
      ))}
    </RadioGroup>
  );
}

function SavedAddresses({ offered, choices }: Props) {
  const { t } = useTranslation('checkout');
  const addressText = useAddressText();
  if (offered.addresses.length === 0 && choices.typesAddress) return null;
  return (
    <RadioGroup label={t('addresses')}>
      {offered.addresses.map((address) => {
        const governorate = governorateIn(offered, address.governorateId);
        return (
          <RadioCard
            key={address.id}
            title={address.label ?? address.city}
            detail={governorate ? addressText(address) : t('notServed')}
            trailing={governorate && <AppText>{money(governorate.deliveryFeeCents)}</AppText>}
            disabled={!governorate}
            selected={!!governorate && address.id === choices.saved?.id}
            onPress={() => {
              changeDraft({ addressId: address.id });
              rememberGovernorate(address.governorateId);
            }}
            testID="saved-address"
          />
        );
      })}
      <RadioCard
        title={t('newAddress')}
        icon={Plus}
        selected={choices.typesAddress}
        onPress={() => changeDraft({ addressId: null })}
        testID="new-address"
      />
    </RadioGroup>
  );
}

export function FulfilmentSection({ control, ...props }: Props & { control: TypedControl }) {
  const { t } = useTranslation('checkout');
  const user = useUser();
  const { offered, choices } = props;
  const daysText = useDaysText();
  const days = choices.governorate && daysText(choices.governorate);
  return (
    <Section title={t('receive')}>
      <FulfilmentTiles offered={offered} value={choices.fulfilment} />
      {choices.fulfilment === 'pickup' ? <Showrooms {...props} /> : <SavedAddresses {...props} />}
      {choices.typesAddress && <AddressFields control={control} prefix="address." />}
      {days && <Hint testID="delivery-days">{t('days', { days })}</Hint>}
      {choices.typesAddress && user && (
        <SwitchRow
          title={t('saveAddress')}
          value={choices.saveAddress}
          onChange={(saveAddress) => changeDraft({ saveAddress })}
        />
      )}
    </Section>
  );
}
