import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useLocalName } from '@/i18n/language';
import { layout, space } from '@/theme';

import type { Choices } from './choices';

export type FormPart = 'place' | 'method';

interface Props {
  choices: Choices;
  onShow: (part: FormPart) => void;
}

/** Where the order goes and how it is paid, in view with the button. Each leads to its question. */
export function ChoiceSummary({ choices, onShow }: Props) {
  const { t } = useTranslation(['checkout', 'payment']);
  const localName = useLocalName();
  const { fulfilment, showroom, governorate, paymentMethod } = choices;
  const where = showroom ?? governorate;

  const part = (name: FormPart, icon: Glyph, text: string | undefined) => (
    <Tappable
      onPress={() => onShow(name)}
      style={[styles.part, styles[name]]}
      testID={`bar-${name}`}
    >
      <Icon icon={icon} size={18} color={text ? 'quiet' : 'warning'} />
      <AppText
        variant="caption"
        strong
        color={text ? 'text' : 'warning'}
        numberOfLines={2}
        style={styles.place}
      >
        {text ?? t(`bar.choose.${name === 'place' ? fulfilment : name}`)}
      </AppText>
    </Tappable>
  );

  return (
    <Row spread gap="ms" style={styles.row}>
      {part(
        'place',
        fulfilment === 'pickup' ? Store : Truck,
        where && t(`bar.${fulfilment}`, { place: localName(where) }),
      )}
      {part('method', Wallet, paymentMethod && t(`payment:methods.${paymentMethod}`))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The targets keep their height, and borrow it from the bar's own spacing.
  row: { marginVertical: -space.sm },
  part: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2, minHeight: layout.touch },
  place: { flexShrink: 1 },
  method: { maxWidth: '45%' },
});
