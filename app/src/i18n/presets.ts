import { isolate } from '@/utils/ltr';

import { useLanguage } from './language';
import { laterCatalogues } from './laterCatalogues';

type Catalogues = (typeof laterCatalogues)[keyof typeof laterCatalogues];

const presetsOf = ({ changes, orders, reasons }: Catalogues): Record<string, string>[] => [
  changes.staff.reasons,
  orders.cancel.reasons,
  orders.return.reasons,
  ...Object.values(reasons),
];

const english = presetsOf(laterCatalogues.en);
const presets = presetsOf(laterCatalogues.ar).flatMap((group, index) =>
  Object.entries(group).map(([key, ar]) => ({ ar, en: english[index]?.[key] })),
);

/** Words a reason or a note for its reader: a preset in their language, anything else as typed. */
export function useReasonText(): (written: string) => string {
  const language = useLanguage();
  return (written) => {
    const preset = presets.find(({ ar, en }) => written === ar || written === en);
    return isolate(preset?.[language] ?? written);
  };
}
