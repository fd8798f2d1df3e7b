import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OtherFabricBadge } from '@/components/catalogue/OtherFabricBadge';
import { Picture } from '@/components/catalogue/Picture';
import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { Row, Stack } from '@/components/ui/Stack';
import { useLocalName, useOptionsText } from '@/i18n/language';
import type { CartLine } from '@/stores/cart';
import { radius } from '@/theme';

interface Props {
  line: CartLine;
  pictureWidth: number;
  children?: ReactNode;
}

/** A line's own photo, name and options. */
export function LineHeading({ line, pictureWidth, children }: Props) {
  const localName = useLocalName();
  const optionsText = useOptionsText();
  return (
    <Row gap="ms" style={styles.row}>
      <Picture
        imageKey={line.imageKey}
        blurhash={line.blurhash}
        width={pictureWidth}
        style={styles.picture}
      />
      <Stack gap="none" grow>
        <AppText strong color={line.qty > line.stock ? 'error' : 'text'}>
          {localName(line)}
        </AppText>
        <Hint>{optionsText(line)}</Hint>
        {line.borrowedPhoto && <OtherFabricBadge {...line.borrowedPhoto} />}
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  picture: { borderRadius: radius.button },
});
