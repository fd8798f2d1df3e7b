import groupBy from 'lodash/groupBy';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { TextBox } from '@/components/ui/TextBox';
import { useLabel, useOptionsText } from '@/i18n/language';
import { money } from '@/utils/format';

import {
  type Cell,
  covers,
  filledSizes,
  isNew,
  type Matrix,
  problemKey,
  type Scope,
  withEntry,
} from './matrix';

interface Props {
  matrix: Matrix;
  cells: Cell[];
  showSkus: boolean;
  onChange: (matrix: Matrix) => void;
  errorAt: (key: string) => string | undefined;
}

const FIGURES = [
  { field: 'priceCents', label: 'variant.price', heading: 'matrix.price', inputMode: 'decimal' },
  { field: 'stock', label: 'variant.stock', heading: 'matrix.stock', inputMode: 'numeric' },
] as const;

function Headings({ title }: { title: string }) {
  const { t } = useTranslation('manage');
  return (
    <Row>
      <Stack grow>
        <AppText strong>{title}</AppText>
      </Stack>
      {FIGURES.map(({ field, heading }) => (
        <View key={field} style={styles[field]}>
          <Hint>{t(heading)}</Hint>
        </View>
      ))}
    </Row>
  );
}

interface LineProps extends Props {
  scope: Scope;
  name: string;
  /** Given when the line is one variant. */
  cell?: Cell;
  children?: ReactNode;
}

/** A price and a stock for every new variant in a scope. A box shows what they have in common. */
function Line({ matrix, cells, onChange, errorAt, scope, name, cell, children }: LineProps) {
  const { t } = useTranslation('manage');
  const covered = cells.filter((one) => isNew(one) && covers(scope, one));
  if (!cell && covered.length === 0) return null;
  return (
    <Row style={styles.line}>
      <Row grow>{children ?? <AppText style={styles.name}>{name}</AppText>}</Row>
      {covered.length > 0 &&
        FIGURES.map(({ field, label, inputMode }) => {
          const [common = '', ...others] = new Set(covered.map((one) => one[field]));
          return (
            <View key={field} style={styles[field]}>
              <TextBox
                ltr
                inputMode={inputMode}
                aria-label={`${t(label)}: ${name}`}
                invalid={!!cell && !!errorAt(problemKey(cell, field))}
                placeholder={others.length > 0 ? '…' : field === 'stock' ? '0' : undefined}
                value={others.length > 0 ? '' : common}
                onChangeText={(text) => onChange(withEntry(matrix, scope, { [field]: text }))}
              />
            </View>
          );
        })}
    </Row>
  );
}

function VariantLine({ cell, ...props }: Props & { cell: Cell }) {
  const { t } = useTranslation('manage');
  const labelOf = useLabel();
  const optionsText = useOptionsText();
  const { matrix, onChange, errorAt, showSkus } = props;
  const { scope, size, stored, ticked } = cell;
  const name = optionsText({ ...scope, sizeLabel: size.sizeLabel }) || t('matrix.piece');
  const label = scope.colour ? labelOf(scope.colour) : t('matrix.piece');
  if (stored) {
    return (
      <Row spread wrap style={styles.line}>
        <AppText color="quiet">{label}</AppText>
        <Hint>{t('matrix.stored', { price: money(stored.priceCents), stock: stored.stock })}</Hint>
      </Row>
    );
  }
  const errors = ['priceCents', 'stock', 'sku'].map((field) => errorAt(problemKey(cell, field)));
  return (
    <Stack gap="xs">
      <Line {...props} scope={scope} name={name} cell={cell}>
        <Chip
          label={label}
          aria-label={name}
          selected={ticked}
          leading={ticked && <Icon icon={Check} size={16} color="onAction" />}
          onPress={() => onChange(withEntry(matrix, scope, { ticked: !ticked }))}
        />
      </Line>
      {ticked && showSkus && (
        <TextBox
          ltr
          aria-label={`${t('variant.sku')}: ${name}`}
          invalid={!!errors[2]}
          value={cell.sku}
          onChangeText={(sku) => onChange(withEntry(matrix, scope, { sku }))}
        />
      )}
      {errors.some(Boolean) && (
        <AppText variant="caption" color="error">
          {errors.find(Boolean)}
        </AppText>
      )}
    </Stack>
  );
}

/** Lines that fill many variants at once, then a card of colours for each size and fabric. */
export function PriceGrid(props: Props) {
  const { t } = useTranslation('manage');
  const labelOf = useLabel();
  const optionsText = useOptionsText();
  const { matrix, cells } = props;
  const axes = [
    filledSizes(matrix).map(({ id, sizeLabel }) => ({ scope: { sizeId: id }, name: sizeLabel })),
    matrix.fabrics.map((fabric) => ({ scope: { fabric }, name: fabric })),
    matrix.colours.map((colour) => ({ scope: { colour }, name: colour })),
  ].filter(({ length }) => length > 1 && length < cells.length);
  const rows = Object.entries(groupBy(cells, ({ scope }) => `${scope.sizeId} ${scope.fabric}`));
  return (
    <>
      {cells.filter(isNew).length > 1 && (
        <Card gap="sm">
          <Headings title={t('matrix.fill')} />
          <Line {...props} scope={{}} name={t('matrix.all')} />
          {axes.flat().map(({ scope, name }) => (
            <Line key={JSON.stringify(scope)} {...props} scope={scope} name={labelOf(name)} />
          ))}
        </Card>
      )}
      {rows.map(([key, row]) => {
        const [first] = row;
        if (!first) return null;
        const { fabric, sizeId } = first.scope;
        const title = optionsText({ fabric, sizeLabel: first.size.sizeLabel });
        return (
          <Card key={key} gap="sm">
            <Headings title={title} />
            {row.length > 1 && rows.length > 1 && (
              <Line {...props} scope={{ fabric, sizeId }} name={title}>
                <AppText style={styles.name}>{t('matrix.allColours')}</AppText>
              </Line>
            )}
            {row.map((cell) => (
              <VariantLine key={cell.key} {...props} cell={cell} />
            ))}
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 52 },
  name: { flexShrink: 1 },
  priceCents: { width: 96 },
  stock: { width: 60 },
});
