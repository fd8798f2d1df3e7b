import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { starPath } from '@/components/ui/StarBand';
import { colors, tints } from '@/theme';

const STAR = 38;
const CENTRE = STAR / 2;

interface Props {
  /** Left out when this is the only thing to do. */
  number?: number;
  title: string;
  children: ReactNode;
}

export function Step({ number, title, children }: Props) {
  const { t } = useTranslation('payment');
  return (
    <Stack gap="ms">
      <Row>
        {number !== undefined && (
          <View role="img" aria-label={t('step', { number })} style={styles.star}>
            <Svg width={STAR} height={STAR} style={StyleSheet.absoluteFill}>
              <Path
                d={starPath(CENTRE, CENTRE, CENTRE - 1)}
                fill={tints.action}
                stroke={colors.action}
              />
            </Svg>
            <AppText strong>{number}</AppText>
          </View>
        )}
        <Stack grow>
          <AppText variant="heading" level={2}>
            {title}
          </AppText>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  star: { width: STAR, height: STAR, alignItems: 'center', justifyContent: 'center' },
});
