import { zodResolver } from '@hookform/resolvers/zod';
import * as field from '@showroom/domain/api/fields';
import { valuePatch, type StaffValue, type ValuePatch } from '@showroom/domain/api/values';
import { hasSwatch } from '@showroom/domain/values';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { onlyEdited } from '@/components/manage/edits';
import { FormSheet } from '@/components/manage/FormSheet';
import { PhotosField } from '@/components/manage/PhotosField';
import { useUploading } from '@/components/manage/usePhotoQueue';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { saveValue } from '@/services/manage/values';

import { Palette } from './Palette';

const schema = valuePatch.omit({ imageKey: true }).extend({ textures: z.array(field.mediaKey) });

function patchOf(
  { textures, ...fields }: z.output<typeof schema>,
  edited: ReadonlySet<string>,
): ValuePatch {
  return {
    ...onlyEdited(fields, edited),
    ...(edited.has('textures') && { imageKey: textures[0] ?? null }),
  };
}

interface Props {
  value: StaffValue;
  onMerge?: () => void;
  onClose: () => void;
}

export function ValueSheet({ value, onMerge, onClose }: Props) {
  const { t } = useTranslation('values');
  const { id, kind, name, nameEn, colours, imageKey } = value;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name, nameEn: nameEn ?? '', colours, textures: imageKey ? [imageKey] : [] },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });

  return (
    <FormSheet
      title={name}
      form={form}
      save={(send, values, edited) => saveValue(send, id, patchOf(values, edited))}
      waiting={useUploading()}
      onClose={onClose}
    >
      <FormField control={control} name="name" label={t('name')} hint={t('nameHint')} />
      {kind !== 'collection' && (
        <FormField control={control} name="nameEn" label={t('nameEn')} optional ltr />
      )}
      {hasSwatch(kind) && (
        <>
          <Controller
            control={control}
            name="colours"
            render={({ field: { value: picked = [], onChange } }) => (
              <Palette picked={picked} onChange={onChange} />
            )}
          />
          <PhotosField control={control} name="textures" label={t('texture')} most={1} />
        </>
      )}
      {onMerge && (
        <Button
          small
          variant="secondary"
          label={t('merge.open')}
          disabled={isDirty}
          onPress={onMerge}
        />
      )}
    </FormSheet>
  );
}
