import type { Page } from '@showroom/domain/api/fields';
import type { Value } from '@showroom/domain/api/values';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { setEnglishNames, useLanguage } from '@/i18n/language';
import { api } from './api';

/** The colours, fabrics and the like to which staff have given an English name or a swatch. */
export const useDescribedValues = (enabled = true) =>
  useQuery({
    queryKey: ['shop', 'values'],
    queryFn: async ({ signal }) => (await api.get<Page<Value>>('/values', { signal })).items,
    enabled,
  }).data;

/** Mounted once: has labels use the English names that staff gave. */
export function useEnglishNames(): void {
  const values = useDescribedValues(useLanguage() === 'en');
  useEffect(() => setEnglishNames(values ?? []), [values]);
}
