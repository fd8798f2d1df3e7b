import { MOST_VARIANTS_AT_ONCE, type StaffProduct } from '@showroom/domain/api/manage-catalogue';
import { SWATCH_KINDS } from '@showroom/domain/values';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  cellsOf,
  countOf,
  isNew,
  matrixOf,
  type Scope,
  type Typed,
  withEntry,
} from '@/components/manage/matrix/matrix';
import { MatrixPhotos } from '@/components/manage/matrix/MatrixPhotos';
import { NameList } from '@/components/manage/matrix/NameList';
import { PriceGrid } from '@/components/manage/matrix/PriceGrid';
import { SizeList } from '@/components/manage/matrix/SizeList';
import { useMatrixSave } from '@/components/manage/matrix/useMatrixSave';
import { useUploading } from '@/components/manage/usePhotoQueue';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { useFieldErrorText } from '@/i18n/errorText';
import { useLocalName } from '@/i18n/language';
import type { ScreenProps } from '@/navigation/routes';
import { useStaffProduct } from '@/services/manage/queries';
import { ltr } from '@/utils/ltr';

type Props = ScreenProps<'VariantMatrix'>;

const LISTS = { colour: 'colours', fabric: 'fabrics' } as const;

function Editor({ product, navigation }: { product: StaffProduct } & Pick<Props, 'navigation'>) {
  const { t } = useTranslation(['manage', 'common']);
  const nameOf = useLocalName();
  const errorText = useFieldErrorText();
  const [start] = useState(() => matrixOf(product));
  const [matrix, setMatrix] = useState(start);
  const [unlisted, setUnlisted] = useState({ colour: '', fabric: '' });
  const [editingSkus, setEditingSkus] = useState(false);
  const tooMany = countOf(matrix) > MOST_VARIANTS_AT_ONCE;
  const cells = tooMany ? [] : cellsOf(matrix, product);
  const adding = cells.filter(isNew).length;
  const { save, problems, saved, savedUnheard, busy, error } = useMatrixSave(
    product,
    matrix,
    cells,
  );
  const uploading = useUploading();
  const errorAt = (key: string) =>
    problems.has(key) ? errorText({ message: problems.get(key) }) : undefined;
  const unpriced = cells.filter((cell) => isNew(cell) && !cell.priceCents.trim()).length;
  const skuIsWrong = [...problems.keys()].some((key) => key.endsWith(' sku'));
  // The boxes stay once a SKU was refused, or mending it would take them from under the cursor.
  if (skuIsWrong && !editingSkus) setEditingSkus(true);
  const addEntry = useCallback(
    (scope: Scope, typed: Partial<Typed>) => setMatrix((now) => withEntry(now, scope, typed)),
    [],
  );
  const hasUnlisted = SWATCH_KINDS.some((kind) => unlisted[kind].trim());

  const productId = product.id;
  useEffect(() => {
    if (!saved) return;
    showToast(t('common:saved'), { tone: 'good' });
    navigation.popTo('ProductEdit', { productId });
  }, [saved, navigation, productId, t]);

  const footer = savedUnheard ? (
    <>
      <Notice tone="good" text={t('matrix.savedUnheard')} />
      <Button
        label={t('matrix.toProduct')}
        onPress={() => navigation.popTo('ProductEdit', { productId })}
      />
    </>
  ) : (
    <>
      {problems.size > 0 && unpriced > 0 ? (
        <Notice tone="error" text={t('matrix.unpriced', { variants: unpriced })} />
      ) : (
        <InlineError error={problems.size > 0 ? 'invalid' : error} />
      )}
      <Button
        label={hasUnlisted ? t('matrix.listFirst') : t('matrix.save', { variants: adding })}
        disabled={adding === 0 || hasUnlisted}
        busy={busy || uploading}
        onPress={save}
        testID="save-matrix"
      />
    </>
  );

  return (
    <Screen title={t('product.variants')} footer={footer}>
      <AppText color="quiet">{t('matrix.hint', { name: nameOf(product) })}</AppText>
      {product.variants.length > 0 && <Hint>{t('matrix.onlyAdds')}</Hint>}
      {SWATCH_KINDS.map((kind) => (
        <NameList
          key={kind}
          kind={kind}
          names={matrix[LISTS[kind]]}
          onChange={(names) => setMatrix({ ...matrix, [LISTS[kind]]: names })}
          typed={unlisted[kind]}
          onType={(typed) => setUnlisted({ ...unlisted, [kind]: typed })}
        />
      ))}
      <Section title={t('matrix.sizes')}>
        <SizeList
          department={product.department}
          sizes={matrix.sizes}
          onChange={(sizes) => setMatrix({ ...matrix, sizes })}
          errorAt={errorAt}
        />
      </Section>
      <Section title={t('matrix.prices')}>
        {tooMany ? (
          <Notice tone="warning" text={t('matrix.tooMany', { most: MOST_VARIANTS_AT_ONCE })} />
        ) : (
          <AppText color="quiet">{t('matrix.pricesHint')}</AppText>
        )}
        <PriceGrid
          matrix={matrix}
          cells={cells}
          showSkus={editingSkus}
          onEntry={addEntry}
          errorAt={errorAt}
        />
        <SwitchRow
          title={t('matrix.editSkus')}
          detail={t('matrix.skusHint', { sku: ltr(cells.find(isNew)?.sku ?? product.code) })}
          value={editingSkus}
          onChange={setEditingSkus}
        />
      </Section>
      {adding > 0 && (
        <Section title={t('matrix.photos')}>
          <MatrixPhotos matrix={matrix} cells={cells} onChange={setMatrix} />
        </Section>
      )}
      <UnsavedGuard unsaved={matrix !== start && !saved && !savedUnheard} />
    </Screen>
  );
}

/** Adds every combination of a product's colours, fabrics and sizes at once. */
export function VariantMatrixScreen({ navigation, route }: Props) {
  const { t } = useTranslation('manage');
  const query = useStaffProduct(route.params.productId);
  if (query.data) return <Editor product={query.data} navigation={navigation} />;
  return (
    <Screen title={t('product.variants')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
