import type { PaymentMethod } from '@showroom/domain/orderSteps';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/Hint';
import { RadioCard, RadioGroup } from '@/components/ui/RadioCard';
import { Section } from '@/components/ui/Section';
import { changeDraft } from '@/stores/checkoutDraft';

const ICONS = { sham_cash: Wallet, ersal: Banknote, bank_alsham: Landmark };

export function MethodSection({
  methods,
  value,
}: {
  methods: PaymentMethod[];
  value?: PaymentMethod;
}) {
  const { t } = useTranslation(['checkout', 'payment']);
  return (
    <Section title={t('method')}>
      <RadioGroup label={t('method')}>
        {methods.map((method) => (
          <RadioCard
            key={method}
            title={t(`payment:methods.${method}`)}
            detail={t(`payment:methodHints.${method}`)}
            icon={ICONS[method]}
            selected={method === value}
            onPress={() => changeDraft({ paymentMethod: method })}
            testID={`method-${method}`}
          />
        ))}
      </RadioGroup>
      <Hint>{t('methodHint')}</Hint>
    </Section>
  );
}
