import { useNavigation } from '@react-navigation/native';
import type { Governorate } from '@showroom/domain/api/shop';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/Select';
import { useLocalName } from '@/i18n/language';
import { useGovernorates, useShowrooms } from '@/services/shop';
import { rememberGovernorate, useRememberedGovernorateId } from '@/stores/preferences';
import { money } from '@/utils/format';

import { useDaysText } from './useDaysText';

function DeliveryRow({ governorates }: { governorates: Governorate[] }) {
  const { t } = useTranslation('shop');
  const nameOf = useLocalName();
  const daysText = useDaysText();
  const [choosing, setChoosing] = useState(false);
  const chosenId = useRememberedGovernorateId();
  const chosen = governorates.find(({ id }) => id === chosenId);
  const termsOf = (governorate: Governorate) => {
    const fee = governorate.deliveryFeeCents;
    return [fee > 0 ? money(fee) : t('promise.free'), daysText(governorate)]
      .filter(Boolean)
      .join(' · ');
  };
  return (
    <>
      <ListRow
        icon={Truck}
        title={chosen ? t('promise.deliveryTo', { place: nameOf(chosen) }) : t('promise.delivery')}
        detail={chosen ? termsOf(chosen) : t('promise.choose')}
        onPress={() => setChoosing(true)}
        testID="delivery-promise"
      />
      <OptionSheet
        title={t('promise.where')}
        visible={choosing}
        onClose={() => setChoosing(false)}
        value={chosenId}
        options={governorates.map((one) => ({
          value: one.id,
          label: nameOf(one),
          detail: termsOf(one),
        }))}
        onChange={rememberGovernorate}
      />
    </>
  );
}

/** What a buyer asks before prepaying: what delivery costs, when it comes, and can it go back. */
export function DeliveryPromise() {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const governorates = useGovernorates().data;
  const showrooms = useShowrooms().data;
  return (
    <Card gap="none">
      {!!governorates?.length && <DeliveryRow governorates={governorates} />}
      {!!showrooms?.length && (
        <ListRow
          icon={Store}
          title={t('promise.pickup')}
          onPress={() => navigation.navigate('Showrooms')}
        />
      )}
      <ListRow
        icon={Undo2}
        title={t('promise.returns')}
        detail={t('terms.link')}
        onPress={() => navigation.navigate('Terms')}
        testID="terms-link"
      />
    </Card>
  );
}
