import { SECOND } from '@showroom/domain/time';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useSecondsLeft } from '@/hooks/useServerTime';
import { ltr } from '@/utils/ltr';
import { AppText, type AppTextProps } from './AppText';
import { useCountdownFormat } from './useCountdownFormat';

interface Props extends AppTextProps {
  endsAt: string;
  onEnd?: () => void;
}

/** hh:mm:ss until an instant, by the shop's clock. */
export function Countdown({ endsAt, onEnd, style, ...props }: Props) {
  const seconds = useSecondsLeft(endsAt);
  const format = useCountdownFormat();
  const ended = seconds === 0;
  const announceEnd = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (ended) announceEnd();
  }, [ended]);

  return (
    <AppText role="timer" strong {...props} style={[styles.digits, style]}>
      {ltr(format?.(seconds * SECOND) ?? '--:--:--')}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
