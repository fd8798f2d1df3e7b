import type { Address } from '@showroom/domain/api/account';
import { LIMITS } from '@showroom/domain/limits';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressSheet } from '@/components/account/AddressSheet';
import { useAddressText } from '@/components/account/addressText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Stack';
import { useAddresses, useDeleteAddress } from '@/services/addresses';
import { useGovernorates } from '@/services/shop';
import { phoneText } from '@/utils/format';

function AddressCard({ address }: { address: Address }) {
  const { t } = useTranslation(['account', 'checkout', 'common']);
  const text = useAddressText()(address);
  const notServed = useGovernorates().data?.every(({ id }) => id !== address.governorateId);
  const deletion = useDeleteAddress();
  const [sheet, setSheet] = useState<'edit' | 'delete'>();
  const close = () => setSheet(undefined);
  const name = address.label ?? address.city;
  const button = (action: 'edit' | 'delete') => ({
    label: `${t(`common:${action}`)}: ${name}`,
    onPress: () => setSheet(action),
  });

  return (
    <Card gap="xs" testID="address">
      <Row gap="xs">
        <Stack grow>
          <AppText variant="lead" strong>
            {name}
          </AppText>
        </Stack>
        {address.isDefault && <Badge tone="good" label={t('address.default')} />}
        <IconButton icon={Pencil} color="quiet" {...button('edit')} />
        <IconButton icon={Trash} color="quiet" {...button('delete')} />
      </Row>
      <AppText color="quiet">{text}</AppText>
      {!!address.phone && <AppText color="quiet">{phoneText(address.phone)}</AppText>}
      {notServed && <AppText color="warning">{t('checkout:notServed')}</AppText>}
      {sheet === 'edit' && <AddressSheet address={address} onClose={close} />}
      <ConfirmSheet
        visible={sheet === 'delete'}
        title={t('address.delete')}
        text={text}
        confirmLabel={t('common:delete')}
        danger
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(address.id)}
        onClose={close}
      />
    </Card>
  );
}

export function AddressesScreen() {
  const { t } = useTranslation(['account', 'frame']);
  const query = useAddresses();
  const [adding, setAdding] = useState(false);
  const isFull = (query.data?.length ?? 0) >= LIMITS.addresses;
  const footer = isFull ? (
    <AppText color="quiet">{t('address.full')}</AppText>
  ) : (
    <Button icon={Plus} label={t('address.add')} onPress={() => setAdding(true)} />
  );

  return (
    <Screen title={t('frame:titles.Addresses')} onRefresh={query.refetch} footer={footer}>
      <QueryView query={query}>
        {(addresses) =>
          addresses.length === 0 ? (
            <EmptyState icon={MapPin} title={t('address.none')} text={t('address.noneText')} />
          ) : (
            <Stack gap="ms">
              {addresses.map((address) => (
                <AddressCard key={address.id} address={address} />
              ))}
            </Stack>
          )
        }
      </QueryView>
      {adding && <AddressSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
