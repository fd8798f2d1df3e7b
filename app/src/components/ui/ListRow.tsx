import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Caption, type CaptionProps } from './Caption';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Tappable } from './Tappable';

interface Props extends CaptionProps {
  icon?: Glyph;
  leading?: ReactNode;
  /** Not a control of its own when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({ icon, leading, trailing, onPress, testID, ...caption }: Props) {
  const row = (
    <Row gap="ms" style={styles.row} testID={testID}>
      {icon && <Icon icon={icon} color="action" />}
      {leading}
      <Row grow wrap>
        <Caption {...caption} style={styles.caption} />
        {trailing}
      </Row>
      {onPress && <Icon icon={ChevronRight} size={20} color="quiet" mirror />}
    </Row>
  );
  return onPress ? (
    <Tappable once onPress={onPress}>
      {row}
    </Tappable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: space.xs },
  // With large text, what trails moves under the caption rather than crush it.
  caption: { minWidth: '50%' },
});
