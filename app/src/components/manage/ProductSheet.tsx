import { zodResolver } from '@hookform/resolvers/zod';
import type { StaffProduct } from '@showroom/domain/api/manage-catalogue';
import { DEPARTMENTS, KNOWN_CATEGORIES, PILES } from '@showroom/domain/labels';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { useCollections } from '@/services/manage/queries';

import { CodeField, FormChips, SuggestedField } from './fields';
import { productForm } from './forms';
import { FormSheet } from './FormSheet';

interface Props {
  /** Absent for a new one. */
  product?: StaffProduct;
  onSaved?: (product: StaffProduct) => void;
  onClose: () => void;
}

const BLANK = {
  code: '',
  department: 'furniture',
  collection: '',
  category: '',
  nameAr: '',
  nameEn: '',
  descriptionAr: '',
  material: '',
  origin: '',
  weave: '',
  pile: null,
} as const;

const NOT_A_RUG = { origin: null, weave: null, pile: null };

export function ProductSheet({ product, ...props }: Props) {
  const { t } = useTranslation('manage');
  const form = useForm({ resolver: zodResolver(productForm), defaultValues: product ?? BLANK });
  const { control } = form;
  const department = useWatch({ control, name: 'department' });
  const collections = (useCollections().data ?? [])
    .filter((collection) => collection.department === department)
    .map(({ nameAr }) => nameAr);

  return (
    <FormSheet
      {...props}
      title={t(product ? 'product.editDetails' : 'product.add')}
      form={form}
      save={(send, typed) => {
        const values = typed.department === 'rugs' ? typed : { ...typed, ...NOT_A_RUG };
        return product
          ? send.patch<StaffProduct>(`/staff/products/${product.id}`, values)
          : send.post<StaffProduct>('/staff/products', values);
      }}
    >
      <FormField control={control} name="nameAr" label={t('nameAr')} />
      <FormField control={control} name="nameEn" label={t('nameEn')} optional ltr />
      <CodeField control={control} name="code" label={t('product.code')} placeholder="SOF-01" />
      <FormChips
        control={control}
        name="department"
        label={t('product.department')}
        options={DEPARTMENTS}
      />
      <SuggestedField
        control={control}
        name="category"
        label={t('product.category')}
        suggestions={KNOWN_CATEGORIES}
      />
      <SuggestedField
        control={control}
        name="collection"
        label={t('product.collection')}
        suggestions={collections}
        optional
      />
      <FormField control={control} name="material" label={t('product.material')} optional />
      {department === 'rugs' && (
        <>
          <FormField control={control} name="origin" label={t('product.origin')} optional />
          <FormField control={control} name="weave" label={t('product.weave')} optional />
          <FormChips
            control={control}
            name="pile"
            label={t('product.pile')}
            options={PILES}
            optional
          />
        </>
      )}
      <FormField
        control={control}
        name="descriptionAr"
        label={t('product.description')}
        optional
        multiline
      />
    </FormSheet>
  );
}
