import type { StaffValue } from '@showroom/domain/api/values';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Select } from '@/components/ui/Select';
import { showToast } from '@/components/ui/Toast';
import { useMergeValue } from '@/services/manage/values';
import { isolate } from '@/utils/ltr';

interface Props {
  value: StaffValue;
  others: StaffValue[];
  onClose: () => void;
}

export function MergeSheet({ value, others, onClose }: Props) {
  const { t } = useTranslation('values', { keyPrefix: 'merge' });
  const [intoId, setIntoId] = useState<string>();
  const merge = useMergeValue(value.id);
  const into = others.find(({ id }) => id === intoId);
  const names = { from: isolate(value.name), into: isolate(into?.name ?? '') };

  function finish() {
    showToast(t('done'), { tone: 'good' });
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      danger
      title={t('title', names)}
      confirmLabel={t('confirm')}
      disabled={!into}
      busy={merge.isPending}
      error={merge.error}
      onConfirm={() => into && merge.mutate(into.id, { onSuccess: finish })}
      onClose={onClose}
    >
      <Select
        label={t('into')}
        value={intoId}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={setIntoId}
      />
      {into && <Notice tone="warning" text={t('effect', names)} />}
    </ConfirmSheet>
  );
}
