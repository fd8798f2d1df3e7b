import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { FilterGroup } from './FilterGroup';
import type { Range } from './filters';
import type { BoundProblems, TypedBounds } from './typedRanges';

const ENDS = [
  ['min', 'from'],
  ['max', 'to'],
] as const;

interface Props {
  range: Range;
  name: string;
  typed: TypedBounds;
  problems: BoundProblems;
  onChange: (typed: TypedBounds) => void;
}

export function RangeFields({ range, name, typed, problems, onChange }: Props) {
  const { t } = useTranslation('browse', { keyPrefix: 'listing' });
  return (
    <FilterGroup title={name}>
      <Row gap="ms" grow style={styles.ends}>
        {ENDS.map(([end, word]) => {
          const bound = `${end}${range}` as const;
          const problem = problems[bound];
          return (
            <Stack key={end} grow>
              <TextField
                label={t(word)}
                aria-label={`${name}: ${t(word)}`}
                ltr
                inputMode={range === 'PriceCents' ? 'decimal' : 'numeric'}
                maxLength={10}
                value={typed[bound] ?? ''}
                onChangeText={(text) => onChange({ ...typed, [bound]: text })}
                error={problem && t(problem)}
                trailing={<AppText color="quiet">{t(`units.${range}`)}</AppText>}
              />
            </Stack>
          );
        })}
      </Row>
    </FilterGroup>
  );
}

const styles = StyleSheet.create({ ends: { alignItems: 'flex-start' } });
