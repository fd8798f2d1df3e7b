import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, space, tints } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import type { Action } from './Section';
import { Row, Stack } from './Stack';
import { StarBand, starPath } from './StarBand';

const MEDALLION = 112;
const CENTRE = MEDALLION / 2;
const BAND = 16;

interface Props {
  icon: Glyph;
  title: string;
  text?: string;
  action?: Action;
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({ icon, title, text, action, children, testID = 'empty-state' }: Props) {
  const band = (
    <View style={styles.band}>
      <StarBand height={BAND} opacity={0.45} />
    </View>
  );
  return (
    <Stack gap="ms" style={styles.state} testID={testID}>
      <Row aria-hidden gap="xs">
        {band}
        <View style={styles.medallion}>
          <Svg width={MEDALLION} height={MEDALLION} style={StyleSheet.absoluteFill}>
            <Path d={starPath(CENTRE, CENTRE, CENTRE - 1)} fill="none" stroke={colors.action} />
            <Path d={starPath(CENTRE, CENTRE, CENTRE - 9)} fill={tints.action} />
          </Svg>
          <Icon icon={icon} size={36} color="action" />
        </View>
        {band}
      </Row>
      <AppText variant="heading" level={2} align="center">
        {title}
      </AppText>
      {!!text && (
        <AppText color="quiet" align="center" style={styles.text}>
          {text}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xl },
  band: { width: BAND * 4 },
  medallion: {
    width: MEDALLION,
    height: MEDALLION,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: space.sm },
});
