import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { printPage } from '@/services/print';
import { html } from '@/utils/html';

import type { Round } from './useRounds';

const COLUMNS = ['order', 'address', 'pieces', 'signature'] as const;

const paragraphs = (lines: string[]) => lines.map((line) => html`<p>${line}</p>`);

const rowOf = ({ number, name, phones, address, remarks, pieces }: Round['stops'][number]) =>
  html`<tr>
    <td><b>${number}</b>${paragraphs([name, ...phones])}</td>
    <td>${address}<b>${paragraphs(remarks)}</b></td>
    <td>${paragraphs(pieces)}</td>
    <td></td>
  </tr>`;

export function PrintRounds({ title, rounds }: { title: string; rounds: Round[] }) {
  const { t } = useTranslation('deliveries');
  const tableOf = ({ name, stops }: Round) =>
    html`<h2>${name}</h2>
      <table>
        <thead>
          <tr>
            ${COLUMNS.map((column) => html`<th>${t(`columns.${column}`)}</th>`)}
          </tr>
        </thead>
        ${stops.map(rowOf)}
      </table>`;
  const printing = useMutation({
    mutationFn: () =>
      printPage({
        title,
        body: html`<h1>${title}</h1>
          ${rounds.map(tableOf)}`,
      }),
  });
  return (
    <>
      <InlineError error={printing.error} />
      <Button
        icon={Printer}
        label={t('print')}
        busy={printing.isPending}
        onPress={() => printing.mutate()}
        testID="print-deliveries"
      />
    </>
  );
}
