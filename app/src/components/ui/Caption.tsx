import { AppText } from './AppText';
import { Stack } from './Stack';

/** A title over an optional quieter line, filling the middle of a row. */
export function Caption({ title, detail, strong }: CaptionProps & { strong?: boolean }) {
  return (
    <Stack gap="none" grow>
      <AppText strong={strong}>{title}</AppText>
      {!!detail && (
        <AppText variant="caption" color="quiet">
          {detail}
        </AppText>
      )}
    </Stack>
  );
}

export interface CaptionProps {
  title: string;
  detail?: string | null;
}
