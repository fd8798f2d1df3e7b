import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface Props {
  /** What is being counted, for screen readers. */
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
  testID?: string;
}

export function Stepper({ label, value, max, onChange, testID }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="none" role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('decrease')}
        disabled={value <= 1}
        onPress={() => onChange(Math.max(1, Math.min(max, value - 1)))}
      />
      <AppText
        variant="lead"
        strong
        align="center"
        aria-live="polite"
        style={styles.value}
        testID={testID}
      >
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('increase')}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { alignSelf: 'flex-start', borderRadius: radius.button, backgroundColor: colors.raised },
  value: { minWidth: space.xl },
});
