import type { OrderLine } from '@showroom/domain/api/orders';
import { FRAME_RATIO } from '@showroom/domain/pictures';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/catalogue/Picture';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Hint';
import { Row, Stack } from '@/components/ui/Stack';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useOptionsText } from '@/i18n/language';
import { colors, radius, space } from '@/theme';
import { ltr } from '@/utils/ltr';

import { useLineName } from './LineRow';

const SEAM = space.xs;

/** Every tile keeps the shape of a product photo, so no piece is cropped. */
function tileWidths(width: number, beside: number) {
  if (beside < 2) return { lead: (width - SEAM) / 2, side: (width - SEAM) / 2 };
  const side = (width - SEAM - SEAM * FRAME_RATIO) / 3;
  return { lead: width - SEAM - side, side };
}

/** The dearest piece first, and the next two beside it. An order with no photos has none. */
export function OrderPhotos({ lines }: { lines: OrderLine[] }) {
  const lineName = useLineName();
  const optionsText = useOptionsText();
  const [lead, ...beside] = lines
    .filter(({ imageKey }) => imageKey)
    .sort((a, b) => b.unitPriceCents - a.unitPriceCents)
    .slice(0, 3);
  const widths = tileWidths(useColumnWidth(), beside.length);
  if (!lead) return null;

  const more = lines.length - 1 - beside.length;
  return (
    <Row gap="xs" aria-hidden style={styles.frame}>
      <Picture imageKey={lead.imageKey} width={widths.lead} />
      {beside.length > 0 ? (
        <Stack gap="xs">
          {beside.map(({ id, imageKey }) => (
            <Picture key={id} imageKey={imageKey} width={widths.side} />
          ))}
        </Stack>
      ) : (
        <Stack gap="none" grow style={styles.caption}>
          <AppText variant="subheading" numberOfLines={2}>
            {lineName(lead)}
          </AppText>
          <Hint numberOfLines={2}>{optionsText(lead)}</Hint>
        </Stack>
      )}
      {more > 0 && <Badge label={ltr(`+${more}`)} style={styles.more} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  caption: { paddingHorizontal: space.sm },
  more: { position: 'absolute', end: space.xs, bottom: space.xs },
});
