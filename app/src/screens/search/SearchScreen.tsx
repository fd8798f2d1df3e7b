import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useRoute,
  type CompositeNavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { LIMITS } from '@showroom/domain/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { tidy } from '@/components/listing/filters';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchStart } from '@/components/search/SearchStart';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TextBox } from '@/components/ui/TextBox';
import { useOnline } from '@/hooks/useOnline';
import { useSettled } from '@/hooks/useSettled';
import type { Navigation, TabParamList } from '@/navigation/routes';
import { rememberSearch } from '@/stores/recentSearches';
import { onSignOut } from '@/stores/session';
import { layout, space } from '@/theme';

type SearchNavigation = CompositeNavigationProp<
  BottomTabNavigationProp<TabParamList, 'Search'>,
  Navigation
>;

export function SearchScreen() {
  const { t } = useTranslation('browse', { keyPrefix: 'search' });
  const navigation = useNavigation<SearchNavigation>();
  const { params } = useRoute<RouteProp<TabParamList, 'Search'>>();
  const [text, setText] = useState(tidy(params).q ?? '');
  const input = useRef<TextInput>(null);
  const online = useOnline();
  const typed = text.trim();
  const q = useSettled(typed);

  useEffect(() => navigation.setParams({ q: q || undefined }), [navigation, q]);
  useEffect(() => onSignOut(() => setText('')), []);

  function seeAll() {
    if (!typed || !online) return;
    rememberSearch(typed);
    navigation.navigate('Listing', { q: typed });
  }

  function clear() {
    setText('');
    input.current?.focus();
  }

  const field = (
    <View style={styles.field}>
      <TextBox
        ref={input}
        icon={Search}
        aria-label={t('label')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={seeAll}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={LIMITS.searchLength}
        trailing={
          !!text && <IconButton icon={X} color="quiet" label={t('clear')} onPress={clear} />
        }
      />
    </View>
  );

  return (
    <Screen title={t('title')} cart top={field} testID="search-screen">
      {online && typed && q ? (
        <SearchResults q={q} outdated={q !== typed} onSeeAll={seeAll} />
      ) : (
        <SearchStart onPick={setText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: layout.gridGutter, paddingBottom: space.sm },
});
