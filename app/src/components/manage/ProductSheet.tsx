import { zodResolver } from '@hookform/resolvers/zod';
import type { StaffProduct } from '@showroom/domain/api/manage-catalogue';
import { DEPARTMENTS, PILES } from '@showroom/domain/labels';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { addProduct, changeProduct } from '@/services/manage/catalogue';

import { onlyEdited } from './edits';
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

  return (
    <FormSheet
      {...props}
      title={t(product ? 'product.editDetails' : 'product.add')}
      form={form}
      save={(send, typed, edited) => {
        const cleared = typed.department !== 'rugs' && (!product || edited.has('department'));
        const rug = cleared ? NOT_A_RUG : {};
        return product
          ? changeProduct(send, product.id, { ...onlyEdited(typed, edited), ...rug })
          : addProduct(send, { ...typed, ...rug });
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
        kind="category"
      />
      <SuggestedField
        control={control}
        name="collection"
        label={t('product.collection')}
        kind="collection"
        optional
      />
      <SuggestedField
        control={control}
        kind="material"
        name="material"
        label={t('product.material')}
        optional
      />
      {department === 'rugs' && (
        <>
          <SuggestedField
            control={control}
            kind="origin"
            name="origin"
            label={t('product.origin')}
            optional
          />
          <SuggestedField
            control={control}
            kind="weave"
            name="weave"
            label={t('product.weave')}
            optional
          />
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
