import { useNavigation, useNavigationState } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Navigation } from '@/navigation/routes';
import { layout, space } from '@/theme';
import { HEADER_HEIGHT } from '@/theme/measures';
import { AppText } from './AppText';
import { CartButton } from './CartButton';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';

export interface HeaderProps {
  title: string;
  cart?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, cart = false, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const isTab = useNavigationState((state) => state.type === 'tab');

  // A screen opened from a link has nothing behind it.
  const goBack = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <Row gap="xs" style={[styles.header, isTab && styles.ofTab]}>
      {!isTab && (
        <IconButton icon={ArrowLeft} mirror label={t('back')} onPress={goBack} testID="back" />
      )}
      <Stack grow>
        <AppText
          variant={isTab ? 'title' : 'heading'}
          level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
      </Stack>
      {actions}
      {cart && <CartButton />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: space.sm },
  ofTab: { paddingStart: layout.gridGutter },
});
