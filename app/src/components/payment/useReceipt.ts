import type { Order } from '@showroom/domain/api/orders';
import { settle } from '@showroom/domain/books';
import { useTranslation } from 'react-i18next';

import { useAddressText } from '@/components/account/addressText';
import { useDates } from '@/hooks/useDates';
import { useLocalName, useOptionsText } from '@/i18n/language';
import type { PrintedPage } from '@/services/print';
import { html, type Html } from '@/utils/html';
import { useShop, useShopName } from '@/services/shop';
import { money, phoneText } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

const sumRow = (label: Html | string, cents: number) =>
  html`<tr>
    <td>${label}</td>
    <td class="amount">${money(cents)}</td>
  </tr>`;

const totalRow = (label: string, cents: number) =>
  html`<tr>
    <th>${label}</th>
    <th class="amount">${money(cents)}</th>
  </tr>`;

const rowIfAny = (label: Html | string, cents: number) => cents !== 0 && sumRow(label, cents);

/** The order as it stands. It counts as paid only what staff have found in the shop's account. */
export function useReceipt(): (order: Order) => PrintedPage {
  const { t } = useTranslation(['payment', 'orders']);
  const { dateTime } = useDates();
  const localName = useLocalName();
  const optionsText = useOptionsText();
  const addressText = useAddressText();
  const shopName = useShopName();
  const shopPhone = useShop().data?.managementPhone;

  const heading = (order: Order) => html`
    <h1>${shopName}</h1>
    <p>${shopPhone && phoneText(shopPhone)}</p>
    <h2>${t('printed.title', { number: ltr(order.number) })}</h2>
    <p>${dateTime(order.createdAt)} · ${t(`orders:status.${order.status}`)}</p>
    <p>${isolate(order.contactName)} ${phoneText(order.contactPhone)}</p>
    <p>${order.address && addressText(order.address)}</p>
    <p>${order.showroom && t('printed.pickup', { showroom: localName(order.showroom) })}</p>
  `;

  const goods = ({ lines }: Order) =>
    lines.map(
      (line) =>
        html`<tr>
          <td>
            ${isolate(localName({ nameAr: line.name, nameEn: line.nameEn }))}<br />
            <small>${optionsText(line)}<br />${ltr(line.sku)}</small>
            ${line.returnedQty > 0 && html`<p>${t('printed.returned', { qty: line.returnedQty })}</p>`}
          </td>
          <td class="amount">${ltr(`${line.qty} × ${money(line.unitPriceCents)}`)}</td>
          <td class="amount">${money(line.qty * line.unitPriceCents)}</td>
        </tr>`,
    );

  const sums = (order: Order) => {
    const { totalCents, allowanceCents, status } = order;
    const { owedCents } = settle(order);
    const goneCents = totalCents - allowanceCents - owedCents;
    return [
      sumRow(t('printed.subtotal'), order.subtotalCents),
      sumRow(t('printed.deliveryFee'), order.deliveryFeeCents),
      rowIfAny(t('printed.points'), -order.pointsDiscountCents),
      rowIfAny(t('printed.allowance'), -allowanceCents),
      rowIfAny(t(status === 'cancelled' ? 'printed.cancelled' : 'printed.returns'), -goneCents),
      totalRow(t('printed.total'), owedCents),
    ];
  };

  const payments = (order: Order) => [
    order.proofs.map(({ account, reference, submittedAt, receivedCents }) => {
      const transfer = html`${t(`methods.${account.method}`)} ${reference && ltr(reference)}<br />
        <small>${dateTime(submittedAt)}</small>`;
      return rowIfAny(transfer, receivedCents ?? 0);
    }),
    rowIfAny(
      t('printed.creditIn', { number: ltr(order.exchangeOfOrderNumber ?? '') }),
      order.creditInCents,
    ),
    totalRow(t('printed.paid'), order.paidCents),
    rowIfAny(t('printed.creditOut'), order.creditOutCents),
    order.refunds.map(({ amountCents, sentAt }) =>
      sumRow(
        sentAt ? t('printed.refunded', { at: dateTime(sentAt) }) : t('printed.refundDue'),
        amountCents,
      ),
    ),
    order.dueCents > 0 && totalRow(t('printed.due'), order.dueCents),
  ];

  return (order) => ({
    title: t('printed.title', { number: order.number }),
    body: html`
      ${heading(order)}
      <table>
        ${goods(order)}
      </table>
      <table>
        ${sums(order)}
      </table>
      <h2>${t('printed.payments')}</h2>
      <table>
        ${payments(order)}
      </table>
    `,
  });
}
