import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme';
import { AppText } from './AppText';
import { Row } from './Stack';

interface Props {
  label: string;
  value: string;
  /** The last line of a sum. */
  total?: boolean;
  color?: ColorName;
  testID?: string;
}

export function ValueRow({ label, value, total = false, color, testID }: Props) {
  return (
    <Row gap="md" spread>
      <AppText
        variant={total ? 'lead' : 'body'}
        color={total ? 'text' : 'quiet'}
        strong={total}
        style={styles.part}
      >
        {label}
      </AppText>
      <AppText
        variant={total ? 'price' : 'body'}
        color={color}
        align="end"
        style={styles.part}
        testID={testID}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ part: { flexShrink: 1 } });
