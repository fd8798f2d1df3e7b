import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { ScreenBoundary } from '@/components/ui/ScreenBoundary';
import { useDirection } from '@/i18n/language';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { useShopName } from '@/services/shop';
import { colors } from '@/theme';

import { Gate } from './Gate';
import { later, type LaterName } from './later';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { NotFoundScreen } from './NotFoundScreen';
import { buyerPaths, staffPaths } from './paths';
import type { RootStackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<RootStackParamList>();

const withScreens = <Name extends LaterName>(names: Name[]) =>
  names.map((name) => ({ name, component: later(name) }));
const namesOf = <Name extends string>(paths: Record<Name, string>) => Object.keys(paths) as Name[];

const laterTabs = withScreens(['Search', 'Offers', 'Favourites', 'Account']);
const buyerScreens = withScreens(namesOf(buyerPaths));
const staffScreens = withScreens(namesOf(staffPaths));
const accountScreens = ['Profile', 'Addresses', 'Rewards'];

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.card },
};

/** A browser stacks the other tabs under the open one, where the Tab key would still reach them. */
function TabPage({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  // Under a link's screen, Home would take the line and the processor from it.
  const [seen, setSeen] = useState(!hidden);
  if (!hidden && !seen) setSeen(true);
  return (
    <View style={hidden ? styles.hidden : styles.page}>
      {seen && <ScreenBoundary>{children}</ScreenBoundary>}
    </View>
  );
}

function Tabs() {
  const { t } = useTranslation('frame');
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`titles.${route.name}`) })}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {laterTabs.map((tab) => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}

function StackPage(props: { name: string; title: string; children: ReactNode }) {
  const { name, title, children } = props;
  const needs = name in staffPaths ? 'staff' : accountScreens.includes(name) && 'account';
  return (
    <ScreenBoundary>
      {needs ? (
        <Gate needs={needs} title={title}>
          {children}
        </Gate>
      ) : (
        children
      )}
    </ScreenBoundary>
  );
}

export function AppNavigation() {
  const { t } = useTranslation('frame');
  const shopName = useShopName();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      direction={useDirection()}
      documentTitle={{
        formatter: (options) => [options?.title, shopName].filter(Boolean).join(' | '),
      }}
    >
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back, and would take the gallery's and the slider's.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ route, options, children }) => (
          <StackPage name={route.name} title={options.title ?? ''}>
            {children}
          </StackPage>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {buyerScreens.map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(`titles.${name}`) }}
          />
        ))}
        <Stack.Group screenOptions={{ title: t('titles.Staff') }}>
          {staffScreens.map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Group>
        <Stack.Screen
          name="NotFound"
          component={NotFoundScreen}
          options={{ title: t('titles.NotFound') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, hidden: { display: 'none' } });
