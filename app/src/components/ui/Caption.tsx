import type { ViewProps } from 'react-native';
import { AppText } from './AppText';
import { Hint } from './Hint';
import { Stack } from './Stack';

type Props = CaptionProps & Pick<ViewProps, 'style'> & { strong?: boolean };

/** A title over an optional quieter line, filling the middle of a row. */
export function Caption({ title, detail, strong, style }: Props) {
  return (
    <Stack gap="none" grow style={style}>
      <AppText strong={strong}>{title}</AppText>
      {!!detail && <Hint>{detail}</Hint>}
    </Stack>
  );
}

export interface CaptionProps {
  title: string;
  detail?: string | null;
}
