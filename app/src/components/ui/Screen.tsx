import { useIsFocused, useNavigationState } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTakeOver } from '@/firstView/handover';
import { useFieldInView } from '@/hooks/useFieldInView';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors, layout, space } from '@/theme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { Stack } from './Stack';
import { ScreenToast } from './Toast';

interface Props extends HeaderProps {
  /** Off when the child is a list that scrolls by itself. */
  scroll?: boolean;
  /** Follows `scroll` unless given: a list pads itself. */
  padded?: boolean;
  /** A wider column on a wide browser, for grids. */
  wide?: boolean;
  /** Stays in view under the header. */
  top?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
  testID?: string;
}

function ToastIfFocused() {
  return useIsFocused() && <ScreenToast />;
}

export function Screen({
  scroll = true,
  padded = scroll,
  wide = false,
  top,
  footer,
  onRefresh,
  scrollRef,
  children,
  testID,
  ...header
}: Props) {
  useTakeOver();
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of the home bar.
  const paddingBottom = useNavigationState((state) => state.type === 'tab') ? 0 : insets.bottom;
  const refresh = usePullToRefresh(onRefresh);
  const fieldInView = useFieldInView(scrollRef);
  const column = [styles.column, wide && styles.wide];
  const content = [column, padded && styles.padded];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} testID={testID}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom }]}>
        <View style={column}>
          <ScreenHeader {...header} />
          {top}
        </View>
        <OfflineBanner />
        {scroll ? (
          <ScrollView
            {...fieldInView}
            role="main"
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...refresh} tintColor={colors.action} />}
            contentContainerStyle={[content, styles.scrolled]}
          >
            {children}
          </ScrollView>
        ) : (
          <View role="main" style={[content, styles.fill]}>
            {children}
          </View>
        )}
        <ToastIfFocused />
        {!!footer && (
          <View style={styles.footer}>
            <Stack gap="sm" style={[column, styles.footerContent]}>
              {footer}
            </Stack>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * What a padded screen gives its content; a list passes it as `contentContainerStyle`. It has no
 * gap: a list cannot measure one between its cells, and would stop short of its end.
 */
export const pageContent = {
  flexGrow: 1,
  paddingHorizontal: layout.gridGutter,
  paddingTop: space.sm,
  paddingBottom: space.xl,
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: layout.column },
  wide: { maxWidth: layout.wideColumn },
  padded: { ...pageContent, gap: space.lg },
  scrolled: { flexGrow: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  footerContent: { paddingHorizontal: layout.gridGutter, paddingVertical: space.ms },
});
