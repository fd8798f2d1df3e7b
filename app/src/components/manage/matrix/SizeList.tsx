import type { Department } from '@showroom/domain/labels';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';

import { SideBySide } from '../SideBySide';
import { blankSize, problemKey, type Size, type SIZE_FIELDS } from './matrix';

interface Props {
  department: Department;
  sizes: Size[];
  onChange: (sizes: Size[]) => void;
  errorAt: (key: string) => string | undefined;
}

export function SizeList({ department, sizes, onChange, errorAt }: Props) {
  const { t } = useTranslation('manage');
  const bind = (size: Size, name: (typeof SIZE_FIELDS)[number]) => ({
    value: size[name],
    error: errorAt(problemKey(size, name)),
    onChangeText: (text: string) =>
      onChange(sizes.map((one) => (one === size ? { ...size, [name]: text } : one))),
  });
  const number = { ltr: true, inputMode: 'numeric' } as const;
  return (
    <Stack gap="sm">
      {sizes.map((size, at) => (
        <Card key={size.id} role="group" aria-label={t('matrix.size', { position: at + 1 })}>
          <TextField
            {...bind(size, 'sizeLabel')}
            label={t('variant.size')}
            placeholder={t(`matrix.sizeExample.${department}`)}
            optional
            trailing={
              sizes.length > 1 && (
                <IconButton
                  icon={Trash}
                  label={t('matrix.removeSize', { position: at + 1 })}
                  onPress={() => onChange(sizes.filter((one) => one !== size))}
                />
              )
            }
          />
          <SideBySide>
            <TextField {...bind(size, 'widthCm')} {...number} label={t('variant.width')} />
            <TextField
              {...bind(size, 'lengthCm')}
              {...number}
              label={t(`variant.second.${department}`)}
            />
            <TextField {...bind(size, 'heightCm')} {...number} label={t('variant.height')} />
          </SideBySide>
        </Card>
      ))}
      <Button
        small
        variant="secondary"
        icon={Plus}
        label={t('matrix.addSize')}
        onPress={() =>
          onChange([...sizes, blankSize(Math.max(Date.now(), ...sizes.map(({ id }) => id + 1)))])
        }
      />
    </Stack>
  );
}
