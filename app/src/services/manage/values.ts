import type { Page } from '@showroom/domain/api/fields';
import type { StaffValue, ValuePatch } from '@showroom/domain/api/values';
import type { ValueKind } from '@showroom/domain/values';
import { useQuery } from '@tanstack/react-query';

import { api } from '../api';
import { useWrite, type Writer } from './writes';

export const useStaffValues = (kind: ValueKind) =>
  useQuery({
    queryKey: ['staff', 'manage', 'values', kind],
    queryFn: async ({ signal }) =>
      (await api.get<Page<StaffValue>>('/staff/values', { params: { kind }, signal })).items,
  });

export const saveValue = (send: Writer, id: string, patch: ValuePatch) =>
  send.patch<StaffValue>(`/staff/values/${id}`, patch);

export const useMergeValue = (id: string) =>
  useWrite((send, intoId: string) =>
    send.post<StaffValue>(`/staff/values/${id}/merge`, { intoId }),
  );
