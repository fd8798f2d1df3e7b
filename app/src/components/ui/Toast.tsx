import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, layout, radius, space } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { noticeIcons, type NoticeTone } from './Notice';
import { Rise } from './Rise';
import type { Action } from './Section';
import { Stack } from './Stack';

interface Toast {
  text: string;
  tone: NoticeTone;
  action?: Action;
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 7000;
/** Clears the tab bar and a screen's sticky footer. */
const LIFT = 96;

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
export const hideToast = () => useToast.setState({ toast: null });

export function showToast(
  text: string,
  { tone = 'good', action }: Partial<Omit<Toast, 'text'>> = {},
) {
  useToast.setState({ toast: { text, tone, action } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function ToastHost() {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + LIFT }]}>
      {toast && (
        <Rise
          key={toast.text}
          style={[styles.toast, !toast.action && styles.passive]}
          testID="toast"
        >
          <Icon icon={noticeIcons[toast.tone]} color={toast.tone} />
          <Stack grow>
            <AppText>{toast.text}</AppText>
          </Stack>
          {toast.action && (
            <Button
              variant="link"
              label={toast.action.label}
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
            />
          )}
        </Rise>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    width: '100%',
    maxWidth: layout.column - 2 * layout.gutter,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  passive: { pointerEvents: 'none' },
});
