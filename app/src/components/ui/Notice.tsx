import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tints } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import type { Action } from './Section';
import { Row, Stack } from './Stack';

export const noticeIcons = {
  info: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export type NoticeTone = keyof typeof noticeIcons;

interface Props {
  tone?: NoticeTone;
  title?: string;
  text?: string;
  icon?: Glyph;
  action?: Action;
  children?: ReactNode;
  testID?: string;
}

export function Notice({ tone = 'info', title, text, icon, action, children, testID }: Props) {
  return (
    <Row
      gap="ms"
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tints[tone] }]}
      testID={testID}
    >
      <View style={styles.icon}>
        <Icon icon={icon ?? noticeIcons[tone]} size={20} color={tone} />
      </View>
      <Stack gap="xs" grow>
        {!!title && (
          <AppText strong color={tone}>
            {title}
          </AppText>
        )}
        {!!text && <AppText>{text}</AppText>}
        {children}
        {action && <Button variant="secondary" small {...action} style={styles.action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: space.ms, borderRadius: radius.card },
  icon: { paddingTop: 3 },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});
