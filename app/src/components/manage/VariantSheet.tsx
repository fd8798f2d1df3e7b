import { zodResolver } from '@hookform/resolvers/zod';
import type { StaffProduct, StaffVariant } from '@showroom/domain/api/manage-catalogue';
import { KNOWN_COLOURS } from '@showroom/domain/labels';
import { LIMITS } from '@showroom/domain/limits';
import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AppText } from '@/components/ui/AppText';
import { FormField } from '@/components/ui/FormField';
import { useLocalName, useOptionsText } from '@/i18n/language';
import type { Writer } from '@/services/manage/writes';

import { AmountField, CodeField, CountField, FormSwitch, SuggestedField } from './fields';
import { FloorSaleButton } from './FloorSaleButton';
import { amountText, variantForm } from './forms';
import { FormSheet } from './FormSheet';
import { PHOTO_UPLOADS, PhotosField } from './PhotosField';
import { SideBySide } from './SideBySide';

interface Props {
  product: StaffProduct;
  /** Absent for a new one. */
  variant?: StaffVariant;
  onClose: () => void;
}

const schema = variantForm.safeExtend({ archived: z.boolean() });
type Values = z.output<typeof schema>;

/** A new variant starts from the product's last one, since most of it will be the same. */
function typedValues({ code, variants }: StaffProduct, variant?: StaffVariant) {
  const model = variant ?? variants.at(-1);
  return {
    sku: variant?.sku ?? `${code}-${String(variants.length + 1).padStart(2, '0')}`,
    colour: variant?.colour ?? '',
    sizeLabel: model?.sizeLabel ?? '',
    fabric: model?.fabric ?? '',
    widthCm: String(model?.widthCm ?? ''),
    lengthCm: String(model?.lengthCm ?? ''),
    heightCm: String(model?.heightCm ?? ''),
    priceCents: amountText(model?.priceCents),
    compareAtCents: amountText(variant?.compareAtCents),
    stock: String(variant?.stock ?? ''),
    imageKeys: variant?.imageKeys ?? [],
    roomImageKeys: variant?.roomImageKeys ?? [],
    archived: variant?.archived ?? false,
  };
}

export function VariantSheet({ product, variant: current, onClose }: Props) {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const optionsText = useOptionsText();
  const [variant] = useState(current);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: typedValues(product, variant),
  });
  const { control } = form;
  const { dirtyFields, isDirty } = useFormState({ control });
  const uploading = useIsMutating({ mutationKey: PHOTO_UPLOADS }) > 0;

  // Only what was edited is sent, and stock as a difference: a colleague's change or a sale made
  // while the sheet was open is not undone.
  async function save(send: Writer, values: Values) {
    if (!variant) return send.post(`/staff/products/${product.id}/variants`, values);
    const { stock, ...fields } = values;
    const edited = Object.entries(fields).filter(([name]) => name in dirtyFields);
    const path = `/staff/variants/${variant.id}`;
    if (edited.length > 0) await send.patch(path, Object.fromEntries(edited));
    if (stock !== variant.stock) await send.post(`${path}/stock`, { delta: stock - variant.stock });
  }

  const photos = { control, most: LIMITS.variantPhotos };
  return (
    <FormSheet
      title={variant ? nameOf(product) : t('variant.add')}
      form={form}
      save={save}
      onClose={onClose}
      waiting={uploading}
    >
      {variant && (
        <>
          <AppText color="quiet">{optionsText(variant)}</AppText>
          <FloorSaleButton variant={variant} disabled={isDirty} onSold={onClose} />
        </>
      )}
      <SideBySide>
        <AmountField control={control} name="priceCents" label={t('variant.price')} />
        <CountField control={control} name="stock" label={t('variant.stock')} />
      </SideBySide>
      <AmountField
        control={control}
        name="compareAtCents"
        label={t('variant.compareAt')}
        hint={t('variant.compareAtHint')}
        optional
      />
      <SuggestedField
        control={control}
        name="colour"
        label={t('variant.colour')}
        suggestions={KNOWN_COLOURS}
      />
      <FormField
        control={control}
        name="sizeLabel"
        label={t('variant.size')}
        hint={t('variant.sizeHint')}
      />
      <FormField control={control} name="fabric" label={t('variant.fabric')} optional />
      <SideBySide>
        <CountField control={control} name="widthCm" label={t('variant.width')} />
        <CountField control={control} name="lengthCm" label={t('variant.length')} />
      </SideBySide>
      <CountField control={control} name="heightCm" label={t('variant.height')} optional />
      <CodeField control={control} name="sku" label={t('variant.sku')} />
      <PhotosField {...photos} name="imageKeys" label={t('variant.photos')} />
      <PhotosField {...photos} name="roomImageKeys" label={t('variant.roomPhotos')} />
      {variant && (
        <FormSwitch
          control={control}
          name="archived"
          title={t('variant.archive')}
          detail={t('archiveHint')}
        />
      )}
    </FormSheet>
  );
}
