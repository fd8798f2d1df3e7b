import type { OrderLine } from '@showroom/domain/api/orders';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/catalogue/Picture';
import { Badge } from '@/components/ui/Badge';
import { Row, Stack } from '@/components/ui/Stack';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { radius, space } from '@/theme';
import { ltr } from '@/utils/ltr';

const SHOWN = 3;
const SEAM = space.xs;
/** Low enough to leave the buttons under it in a small phone's first screen. */
const WIDTH_TO_HEIGHT = 2.1;

/** The dearest piece large, and the next two beside it. An order with no photos has none. */
export function OrderPhotos({ lines }: { lines: OrderLine[] }) {
  const width = useColumnWidth();
  const height = Math.round(width / WIDTH_TO_HEIGHT);
  const [lead, ...beside] = lines
    .filter(({ imageKey }) => imageKey)
    .sort((a, b) => b.unitPriceCents - a.unitPriceCents)
    .slice(0, SHOWN);
  if (!lead) return null;

  const sideWidth = Math.round(beside.length > 1 ? width / 3 : (beside.length * width) / 2);
  const sideHeight = (height + SEAM) / Math.max(1, beside.length) - SEAM;
  const more = lines.length - 1 - beside.length;
  return (
    <Row gap="xs" aria-hidden style={styles.frame} testID="order-photos">
      <Picture
        imageKey={lead.imageKey}
        width={sideWidth ? width - sideWidth - SEAM : width}
        height={height}
      />
      {beside.length > 0 && (
        <Stack gap="xs">
          {beside.map(({ id, imageKey }) => (
            <Picture key={id} imageKey={imageKey} width={sideWidth} height={sideHeight} />
          ))}
        </Stack>
      )}
      {more > 0 && <Badge label={ltr(`+${more}`)} style={styles.more} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card },
  more: { position: 'absolute', end: space.sm, bottom: space.sm },
});
