import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';

/** Stands beside a button, and says what has changed since the buyer last looked. */
export function NewsNotice({ sentences }: { sentences: string[] }) {
  if (sentences.length === 0) return null;
  return (
    <Notice tone="warning" testID="news">
      {sentences.map((sentence, position) => (
        <AppText key={position} variant="caption">
          {sentence}
        </AppText>
      ))}
    </Notice>
  );
}
