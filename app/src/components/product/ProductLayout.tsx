import { FRAME_RATIO } from '@showroom/domain/pictures';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Row, Stack } from '@/components/ui/Stack';
import { colors, layout, radius, space } from '@/theme';
import { PRODUCT_PAGE } from '@/theme/measures';

/** One column on a phone. On a desk the photo stands beside the choices. */
export function useProductLayout() {
  const { sideBySideFrom, choicesWidth, photoOfHeight } = PRODUCT_PAGE;
  const { width, height } = useWindowDimensions();
  const sideBySide = width >= sideBySideFrom;
  if (sideBySide) {
    const room = Math.min(width, layout.wideColumn) - 2 * layout.gridGutter;
    const photoWidth = room - space.xl - choicesWidth;
    return { sideBySide, photoWidth, choicesWidth, detailsWidth: photoWidth };
  }
  const column = Math.min(width, layout.column);
  const photoWidth = Math.floor(Math.min(column, height * photoOfHeight * FRAME_RATIO));
  const inner = column - 2 * layout.gridGutter;
  return { sideBySide, photoWidth, choicesWidth: inner, detailsWidth: inner };
}

/** The place of the photos: edge to edge on a phone. */
export function PhotoFrame(props: ViewProps) {
  const { photoWidth: width, sideBySide } = useProductLayout();
  const inset = width < useWindowDimensions().width;
  const size = { width, height: width / FRAME_RATIO };
  return (
    <View
      {...props}
      style={[styles.frame, size, inset && styles.rounded, !sideBySide && styles.flush]}
    />
  );
}

interface Props {
  photos: ReactNode;
  choices: ReactNode;
  details?: ReactNode;
}

export function ProductLayout({ photos, choices, details }: Props) {
  const { sideBySide, photoWidth } = useProductLayout();
  if (!sideBySide) {
    return (
      <>
        <Stack gap="sm">
          {photos}
          {choices}
        </Stack>
        {details}
      </>
    );
  }
  return (
    <Row gap="xl" style={styles.columns}>
      <Stack gap="lg" style={{ width: photoWidth }}>
        <Stack gap="sm">{photos}</Stack>
        {details}
      </Stack>
      <Stack gap="md" grow>
        {choices}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', backgroundColor: colors.raised },
  flush: { marginTop: -space.sm },
  rounded: { borderRadius: radius.card },
  columns: { alignItems: 'flex-start' },
});
