import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useLabel } from '@/i18n/language';

/** Says that a borrowed photo shows the chosen colour in another fabric. */
export function OtherFabricBadge({ fabric }: { fabric: string | null }) {
  const { t } = useTranslation('browse', { keyPrefix: 'card' });
  const label = useLabel();
  const text = fabric ? t('shownIn', { fabric: label(fabric) }) : t('shownInOther');
  return <Badge tone="info" label={text} testID="other-fabric" />;
}
