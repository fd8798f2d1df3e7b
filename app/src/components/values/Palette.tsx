import { NAMED_COLOURS } from '@showroom/domain/colours';
import { MOST_SWATCH_COLOURS } from '@showroom/domain/values';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Swatch } from '@/components/catalogue/Swatch';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Row, Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useLanguage } from '@/i18n/language';
import { colors, layout, radius } from '@/theme';

interface Props {
  picked: string[];
  onChange: (colours: string[]) => void;
}

/** A swatch's colour, or the two of a two-tone. It unfolds, since most names say their colour. */
export function Palette({ picked, onChange }: Props) {
  const { t } = useTranslation('values', { keyPrefix: 'swatch' });
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const toggle = (hex: string) =>
    onChange(
      picked.includes(hex)
        ? picked.filter((other) => other !== hex)
        : [...picked, hex].slice(-MOST_SWATCH_COLOURS),
    );
  return (
    <Stack gap="xs" role="group" aria-label={t('title')}>
      <AppText strong>{t('title')}</AppText>
      <Hint>{t('hint')}</Hint>
      <Row wrap>
        {picked.length > 0 && <Swatch colours={picked} size={36} />}
        {!open && <Button variant="link" label={t('choose')} onPress={() => setOpen(true)} />}
        {picked.length > 0 && (
          <Button variant="link" label={t('clear')} onPress={() => onChange([])} />
        )}
      </Row>
      {open && (
        <Row wrap gap="none">
          {NAMED_COLOURS.map((colour) => (
            <Tappable
              key={colour.hex}
              role="checkbox"
              aria-label={colour[language][0]}
              aria-checked={picked.includes(colour.hex)}
              onPress={() => toggle(colour.hex)}
              style={[styles.ring, picked.includes(colour.hex) && styles.picked]}
            >
              <Swatch colours={[colour.hex]} size={34} />
            </Tappable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: layout.touch,
    height: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  picked: { borderColor: colors.text },
});
