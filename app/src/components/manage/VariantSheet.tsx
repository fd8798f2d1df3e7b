import { zodResolver } from '@hookform/resolvers/zod';
import type { StaffProduct, StaffVariant } from '@showroom/domain/api/manage-catalogue';
import { suggestSkus } from '@showroom/domain/codes';
import { LIMITS } from '@showroom/domain/limits';
import { onShelf } from '@showroom/domain/stock';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { AppText } from '@/components/ui/AppText';
import { FormField } from '@/components/ui/FormField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocalName, useOptionsText } from '@/i18n/language';
import { addVariant, changeVariant } from '@/services/manage/catalogue';
import { trueStock, useStockSetter } from '@/services/manage/stock';
import type { Writer } from '@/services/manage/writes';

import { onlyEdited } from './edits';
import { AmountField, CodeField, CountField, FormSwitch, SuggestedField } from './fields';
import { FloorSaleButton } from './FloorSaleButton';
import { amountText, variantForm } from './forms';
import { FormSheet } from './FormSheet';
import { PhotosField } from './PhotosField';
import { SideBySide } from './SideBySide';
import { useUploading } from './usePhotoQueue';

interface Props {
  product: StaffProduct;
  /** Absent for a new one. */
  variant?: StaffVariant;
  onClose: () => void;
}

type Values = z.output<typeof variantForm>;

/** A new variant starts from the product's last one, since most of it will be the same. */
function typedValues({ code, variants }: StaffProduct, variant?: StaffVariant) {
  const model = variant ?? variants.at(-1);
  return {
    sku:
      variant?.sku ??
      suggestSkus(
        code,
        variants.map(({ sku }) => sku),
        1,
      ).join(),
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
    onShelf: false,
  };
}

export function VariantSheet({ product, variant: current, onClose }: Props) {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const optionsText = useOptionsText();
  const [variant] = useState(current);
  const form = useForm({
    resolver: zodResolver(variantForm),
    defaultValues: typedValues(product, variant),
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const countsShelf = useWatch({ control, name: 'onShelf' });
  const uploading = useUploading();
  const setStock = useStockSetter(variant);

  async function save(send: Writer, values: Values, edited: ReadonlySet<string>) {
    const { stock, onShelf: counted, ...fields } = values;
    if (!variant) return addVariant(send, product.id, { ...fields, stock: stock ?? 0 });
    const patch = onlyEdited(fields, edited);
    if (Object.keys(patch).length > 0) await changeVariant(send, variant.id, patch);
    if (typeof stock === 'number') await setStock?.(send, stock, counted);
  }

  function explain(error: unknown) {
    const stock = trueStock(error);
    return stock === undefined ? undefined : t('variant.stockMoved', { stock });
  }

  const photos = { control, most: LIMITS.variantPhotos };
  return (
    <FormSheet
      title={variant ? nameOf(product) : t('variant.add')}
      form={form}
      save={save}
      onClose={onClose}
      waiting={uploading}
      explain={explain}
    >
      {variant && (
        <>
          <AppText color="quiet">{optionsText(variant)}</AppText>
          <FloorSaleButton variant={variant} disabled={isDirty} onSold={onClose} />
        </>
      )}
      <SideBySide>
        <AmountField control={control} name="priceCents" label={t('variant.price')} />
        <CountField
          control={control}
          name="stock"
          label={t(countsShelf ? 'variant.shelf' : 'variant.stock')}
        />
      </SideBySide>
      {variant && variant.held > 0 && (
        <SwitchRow
          title={t('variant.countShelf')}
          detail={t(variant.missing > 0 ? 'variant.heldAndMissing' : 'variant.held', variant)}
          value={countsShelf}
          onChange={(counts) => {
            form.setValue('onShelf', counts);
            form.setValue('stock', String(counts ? onShelf(variant) : variant.stock));
          }}
        />
      )}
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
        kind="colour"
        optional
      />
      <FormField
        control={control}
        name="sizeLabel"
        label={t('variant.size')}
        hint={t('variant.sizeHint')}
        optional
      />
      <SuggestedField
        control={control}
        kind="fabric"
        name="fabric"
        label={t('variant.fabric')}
        optional
      />
      <SideBySide>
        <CountField control={control} name="widthCm" label={t('variant.width')} optional />
        <CountField
          control={control}
          name="lengthCm"
          label={t(`variant.second.${product.department}`)}
          optional
        />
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
