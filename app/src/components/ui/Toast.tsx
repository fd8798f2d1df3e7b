import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { colors, layout, radius, space } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { noticeIcons, type NoticeTone } from './Notice';
import type { Action } from './Section';
import { Row, Stack } from './Stack';

interface Toast {
  text: string;
  tone: NoticeTone;
  action?: Action;
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 7000;

const useToast = create<{ toast: Toast | null; openSheets: number }>(() => ({
  toast: null,
  openSheets: 0,
}));
let timer: ReturnType<typeof setTimeout> | undefined;

const hideToast = () => useToast.setState({ toast: null });

export function showToast(
  text: string,
  { tone = 'good', action }: Partial<Omit<Toast, 'text'>> = {},
) {
  useToast.setState({ toast: { text, tone, action } });
  clearTimeout(timer);
  timer = setTimeout(hideToast, action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
  AccessibilityInfo.announceForAccessibility(text);
}

/** Takes room of its own instead of floating, so it never lies on a button or a line of text. */
function ToastBar({ toast }: { toast: Toast | null }) {
  const action = toast?.action;
  return (
    <View role="status" style={styles.host}>
      {toast && (
        <Row gap="ms" style={[styles.toast, { borderColor: colors[toast.tone] }]} testID="toast">
          <Icon icon={noticeIcons[toast.tone]} size={20} color={toast.tone} />
          <Stack grow>
            <AppText>{toast.text}</AppText>
          </Stack>
          {action && (
            <Button
              variant="link"
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </Row>
      )}
    </View>
  );
}

export function ScreenToast() {
  return <ToastBar toast={useToast((state) => (state.openSheets ? null : state.toast))} />;
}

const countSheets = (change: number) =>
  useToast.setState(({ openSheets }) => ({ openSheets: openSheets + change }));

/** An open sheet covers its screen, so it shows the toasts that arrive meanwhile. */
export function SheetToast() {
  useEffect(() => {
    hideToast();
    countSheets(1);
    return () => countSheets(-1);
  }, []);
  return <ToastBar toast={useToast((state) => state.toast)} />;
}

const styles = StyleSheet.create({
  host: { alignSelf: 'center', width: '100%', maxWidth: layout.column },
  toast: {
    minHeight: layout.touch,
    marginHorizontal: layout.gridGutter,
    marginVertical: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
});
