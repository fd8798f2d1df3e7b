import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, layout, radius, space } from '@/theme';
import { Pulse } from './Pulse';

/** A grey stand-in for content on its way. Goes inside `Loading`. */
export function Skeleton(size: Pick<ViewStyle, 'width' | 'height'>) {
  return <View style={[styles.block, size]} />;
}

/** Makes its skeletons pulse, and tells screen readers that something is loading. */
export function Loading({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Pulse accessible role="progressbar" aria-label={t('loading')} style={styles.group}>
      {children}
    </Pulse>
  );
}

export function ListSkeleton({ rows = 4, height = 88 }: { rows?: number; height?: number }) {
  return (
    <Loading>
      {Array.from({ length: rows }, (_, row) => (
        <Skeleton key={row} height={height} />
      ))}
    </Loading>
  );
}

/** A whole page, for while a screen's code is on its way. */
export function ScreenSkeleton() {
  return (
    <View style={styles.page}>
      <Loading>
        <Skeleton width="50%" height={space.xl} />
        <Skeleton height={200} />
        <Skeleton height={88} />
        <Skeleton height={88} />
      </Loading>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card, backgroundColor: colors.raised },
  group: { gap: space.ms },
  page: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.column,
    padding: layout.gutter,
    paddingTop: space.xxl,
  },
});
