import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEPT = 8;

export const useRecentSearches = create(
  persist<{ searches: string[] }>(() => ({ searches: [] }), {
    name: 'recent-searches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const rememberSearch = (search: string) =>
  void useRecentSearches.setState(({ searches }) => ({
    searches: [...new Set([search, ...searches])].slice(0, KEPT),
  }));

export const forgetSearches = () => void useRecentSearches.setState({ searches: [] });
