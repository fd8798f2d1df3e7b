import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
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
  type Typed,
} from './matrix';

/** One function for good, so that a keystroke draws again only the lines that it changes. */
type OnEntry = (scope: Scope, typed: Partial<Typed>) => void;

interface Props {
  matrix: Matrix;
  cells: Cell[];
  showSkus: boolean;
  onEntry: OnEntry;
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

type Errors = Partial<Record<'priceCents' | 'stock' | 'sku', string>>;

interface LineProps {
  scope: Scope;
  /** The new variants in the scope. */
  covered: Cell[];
  name: string;
  onEntry: OnEntry;
  errors?: Errors;
  children: ReactNode;
}

/** A price and a stock for every new variant in a scope. A box shows what they have in common. */
function Line({ scope, covered, name, onEntry, errors, children }: LineProps) {
  const { t } = useTranslation('manage');
  return (
    <Row style={styles.line}>
      <Row grow>{children}</Row>
      {covered.length > 0 &&
        FIGURES.map(({ field, label, inputMode }) => {
          const [common = '', ...others] = new Set(covered.map((one) => one[field]));
          return (
            <View key={field} style={styles[field]}>
              <TextBox
                ltr
                inputMode={inputMode}
                aria-label={`${t(label)}: ${name}`}
                invalid={!!errors?.[field]}
                placeholder={others.length > 0 ? '…' : field === 'stock' ? '0' : undefined}
                value={others.length > 0 ? '' : common}
                onChangeText={(text) => onEntry(scope, { [field]: text })}
              />
            </View>
          );
        })}
    </Row>
  );
}

const FillLine = memo(function FillLine({
  label,
  ...line
}: Omit<LineProps, 'children'> & { label?: string }) {
  return (
    line.covered.length > 0 && (
      <Line {...line}>
        <AppText style={styles.name}>{label ?? line.name}</AppText>
      </Line>
    )
  );
}, isEqual);

type VariantProps = Pick<Props, 'showSkus' | 'onEntry'> & { cell: Cell; errors: Errors };

const VariantLine = memo(function VariantLine({ cell, errors, showSkus, onEntry }: VariantProps) {
  const { t } = useTranslation('manage');
  const labelOf = useLabel();
  const optionsText = useOptionsText();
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
  const error = errors.priceCents ?? errors.stock ?? errors.sku;
  return (
    <Stack gap="xs">
      <Line {...{ scope, name, errors, onEntry }} covered={ticked ? [cell] : []}>
        <Chip
          label={label}
          aria-label={name}
          selected={ticked}
          leading={ticked && <Icon icon={Check} size={16} color="onAction" />}
          onPress={() => onEntry(scope, { ticked: !ticked })}
        />
      </Line>
      {ticked && showSkus && (
        <TextBox
          ltr
          aria-label={`${t('variant.sku')}: ${name}`}
          invalid={!!errors.sku}
          value={cell.sku}
          onChangeText={(sku) => onEntry(scope, { sku })}
        />
      )}
      {!!error && (
        <AppText variant="caption" color="error">
          {error}
        </AppText>
      )}
    </Stack>
  );
}, isEqual);

/** Lines that fill many variants at once, then a card of colours for each size and fabric. */
export function PriceGrid({ matrix, cells, showSkus, onEntry, errorAt }: Props) {
  const { t } = useTranslation('manage');
  const labelOf = useLabel();
  const optionsText = useOptionsText();
  const filling = (scope: Scope) => ({
    scope,
    onEntry,
    covered: cells.filter((cell) => isNew(cell) && covers(scope, cell)),
  });
  const errorsOf = (cell: Cell): Errors => ({
    priceCents: errorAt(problemKey(cell, 'priceCents')),
    stock: errorAt(problemKey(cell, 'stock')),
    sku: errorAt(problemKey(cell, 'sku')),
  });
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
          <FillLine {...filling({})} name={t('matrix.all')} />
          {axes.flat().map(({ scope, name }) => (
            <FillLine key={JSON.stringify(scope)} {...filling(scope)} name={labelOf(name)} />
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
              <FillLine
                {...filling({ fabric, sizeId })}
                name={title}
                label={t('matrix.allColours')}
              />
            )}
            {row.map((cell) => (
              <VariantLine
                key={cell.key}
                {...{ cell, showSkus, onEntry }}
                errors={errorsOf(cell)}
              />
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
