import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldInView } from '@/hooks/useFieldInView';
import { DirectionView } from '@/i18n/DirectionView';
import { colors, layout, radius, space } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Rise } from './Rise';
import { Row, Stack } from './Stack';
import { TapShield } from './TapShield';
import { SheetToast } from './Toast';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function Sheet({ visible, title, onClose, footer, children, testID }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const fieldInView = useFieldInView();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionView style={styles.fill}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.holder, { paddingTop: insets.top + space.xxl }]}
        >
          <SheetToast />
          <Rise style={[styles.sheet, { paddingBottom: insets.bottom }]} testID={testID}>
            <Row style={styles.header}>
              <Stack grow>
                <AppText variant="heading" level={2}>
                  {title}
                </AppText>
              </Stack>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </Row>
            <ScrollView
              {...fieldInView}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            )}
          </Rise>
        </KeyboardAvoidingView>
        <TapShield />
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  holder: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  header: { paddingStart: layout.gutter, paddingEnd: space.ms, paddingTop: space.ms },
  content: { gap: space.md, padding: layout.gutter, paddingTop: space.sm },
  footer: {
    paddingHorizontal: layout.gutter,
    paddingVertical: space.ms,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
