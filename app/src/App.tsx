import '@/i18n';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/ui/TapShield';
import { useFreshPrices } from '@/hooks/usePriceWatch';
import { DirectionView } from '@/i18n/DirectionView';
import { AppNavigation } from '@/navigation/AppNavigation';
import { LaterOverlays } from '@/navigation/later';
import { useUserRefresh } from '@/services/account';
import { useCartReplay } from '@/services/cartSync';
import { queryClient } from '@/services/queryClient';
import { persistOptions } from '@/services/queryStorage';
import { useSignOutReplay } from '@/services/signOut';
import { useEnglishNames } from '@/services/values';
import { restoreStores } from '@/stores/restore';
import { colors } from '@/theme';
import { loadFonts } from '@/theme/fonts';

function Shop() {
  useUserRefresh();
  useFreshPrices();
  useSignOutReplay();
  useCartReplay();
  useEnglishNames();
  return (
    <>
      <AppNavigation />
      <LaterOverlays />
      <TapShield />
    </>
  );
}

export function App() {
  const [storesRestored, setStoresRestored] = useState(false);

  useEffect(() => {
    loadFonts();
    void restoreStores().then(() => setStoresRestored(true));
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <DirectionView style={styles.root}>
          <StatusBar style="light" />
          {storesRestored && <Shop />}
        </DirectionView>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
