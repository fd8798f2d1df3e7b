import type { Home } from '@showroom/domain/api/catalogue';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from './api';

export const homeQuery = queryOptions({
  queryKey: ['catalogue', 'home'],
  queryFn: ({ signal }) => api.get<Home>('/home', { signal }),
});

export const useHome = () => useQuery(homeQuery);
