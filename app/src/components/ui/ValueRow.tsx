import { StyleSheet } from 'react-native';
import { space, type ColorName } from '@/theme';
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
    <Row gap="none" wrap style={styles.row}>
      <AppText variant={total ? 'lead' : 'body'} color={total ? 'text' : 'quiet'} strong={total}>
        {label}
      </AppText>
      <AppText
        variant={total ? 'price' : 'body'}
        color={color}
        align="end"
        style={styles.value}
        testID={testID}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: space.md }, value: { flexGrow: 1 } });
