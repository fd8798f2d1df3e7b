import type { Home } from '@showroom/domain/api/catalogue';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Picture } from '@/components/catalogue/Picture';
import { AppText } from '@/components/ui/AppText';
import { colors, layout, radius, space } from '@/theme';
import { HERO } from '@/theme/measures';

/** One full-width room, which fades into the page under the shop's headline. */
export function Hero({ picture }: { picture: Home['hero'] }) {
  const { t } = useTranslation('browse');
  const window = useWindowDimensions();
  const inset = window.width > layout.wideColumn;
  const width = inset ? layout.wideColumn - 2 * layout.gridGutter : window.width;
  const height = Math.round(Math.min(width * HERO.ofWidth, window.height * HERO.mostOfHeight));
  return (
    <View style={[styles.hero, { width }, inset && styles.rounded]} testID="hero">
      {picture?.imageKey ? (
        <Picture {...picture} {...{ width, height }} contentFit="cover" priority="high" />
      ) : (
        // The room is kept until the shop says that it has none.
        <View style={[styles.waiting, { height: picture ? HERO.fade : height }]} />
      )}
      <View style={styles.words}>
        <Svg aria-hidden width={width} height={HERO.fade + 1} style={styles.fade}>
          <Defs>
            <LinearGradient id="hero-fade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
              <Stop offset={HERO.dimAt} stopColor={colors.page} stopOpacity={0.8} />
              <Stop offset="1" stopColor={colors.page} />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={HERO.fade + 1} fill="url(#hero-fade)" />
        </Svg>
        <AppText variant="display" level={2} align="center">
          {t('home.headline')}
        </AppText>
        <AppText color="quiet" align="center">
          {t('home.subline')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignSelf: 'center', overflow: 'hidden' },
  rounded: { borderRadius: radius.sheet },
  waiting: { backgroundColor: colors.card },
  words: { marginTop: -HERO.overlap, paddingHorizontal: space.md },
  fade: { position: 'absolute', top: HERO.overlap - HERO.fade, start: 0 },
});
