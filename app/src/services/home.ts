import type { Home } from '@showroom/domain/api/catalogue';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';

export const useHome = () =>
  useQuery({
    queryKey: ['catalogue', 'home'],
    queryFn: ({ signal }) => api.get<Home>('/home', { signal }),
  });
