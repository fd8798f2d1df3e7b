import { deviceStore } from './deviceStore';

const KEPT = 8;

export const useRecentSearches = deviceStore<{ searches: string[] }>(
  { searches: [] },
  { name: 'recent-searches' },
);

export const rememberSearch = (search: string) =>
  void useRecentSearches.setState(({ searches }) => ({
    searches: [...new Set([search, ...searches])].slice(0, KEPT),
  }));

export const forgetSearches = () => void useRecentSearches.setState({ searches: [] });
