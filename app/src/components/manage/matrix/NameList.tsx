import { LIMITS } from '@showroom/domain/limits';
import { tidyName } from '@showroom/domain/spelling';
import type { SwatchKind } from '@showroom/domain/values';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useLabel } from '@/i18n/language';

import { Suggestions } from '../Suggestions';
import { distinct } from './matrix';

interface Props {
  kind: SwatchKind;
  names: string[];
  onChange: (names: string[]) => void;
  /** Not yet added. */
  typed: string;
  onType: (typed: string) => void;
}

/** The product's colours, or its fabrics. */
export function NameList({ kind, names, onChange, typed, onType }: Props) {
  const { t } = useTranslation('manage');
  const labelOf = useLabel();

  function add(added: string[]) {
    onChange(distinct([...names, ...added.map(tidyName)]));
    onType('');
  }

  const addTyped = () => add(typed.split(/[,،]/));
  return (
    <Stack gap="sm">
      <TextField
        label={t(`matrix.${kind}.list`)}
        optional
        lead={
          names.length > 0 && (
            <Row wrap>
              {names.map((name) => (
                <Chip
                  key={name}
                  label={labelOf(name)}
                  removable
                  onPress={() => onChange(names.filter((other) => other !== name))}
                />
              ))}
            </Row>
          )
        }
        placeholder={t(`matrix.${kind}.example`)}
        value={typed}
        maxLength={LIMITS.nameLength}
        onChangeText={onType}
        submitBehavior="submit"
        // A browser knows only this older name for keeping the focus.
        blurOnSubmit={false}
        onSubmitEditing={addTyped}
        trailing={<IconButton icon={Plus} label={t(`matrix.${kind}.add`)} onPress={addTyped} />}
      />
      <Suggestions kind={kind} typed={typed} except={names} onPick={(name) => add([name])} />
    </Stack>
  );
}
