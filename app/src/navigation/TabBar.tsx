import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors, layout, radius, space, tints } from '@/theme';

import type { TabParamList } from './routes';

const icons: Record<keyof TabParamList, Glyph> = {
  Home: House,
  Search,
  Offers: BadgePercent,
  Favourites: Heart,
  Account: UserRound,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('frame');
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const selected = index === state.index;
          const color = selected ? 'action' : 'quiet';
          const open = () => {
            // Lists listen for this to scroll back to their top.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name, route.params);
          };
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={selected}
              onPress={open}
              style={styles.tab}
              testID={`tab-${name}`}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <Icon icon={icons[name]} color={color} />
              </View>
              <AppText
                variant="caption"
                color={color}
                strong={selected}
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {t(`titles.${name}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.column,
  },
  // Each tab is as wide as its label needs; when large text leaves no room they take two rows.
  tab: { flexGrow: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  pill: { width: 62, alignItems: 'center', borderRadius: radius.round, paddingVertical: space.xs },
  selected: { backgroundColor: tints.action },
});
