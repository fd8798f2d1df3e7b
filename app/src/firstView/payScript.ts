// A script of its own, a hundredth of the app's size, that shows a pay link's amount and account.
import type { LinkedBill } from '@showroom/domain/api/payLinks';

import { type Bill, isOpenBill, stageOf } from '@/components/payment/stage';
import payment from '@/i18n/ar/payment';
import { money } from '@/utils/format';
import { html } from '@/utils/html';
import { isolate, ltr } from '@/utils/ltr';
import { payTokenIn } from '@/utils/payToken';

import { dataOf, FIRST_VIEW_ID, type FirstData } from './firstData';

const fact = (label: string, value: string) =>
  html`<p class="caption quiet">${label}<b class="lead">${value}</b></p>`;

function billView({ number, dueCents, payment: account }: Bill, demo: boolean) {
  return html`<p class="body">${payment.link.intro.replace('{{number}}', ltr(number))}</p>
    ${demo && html`<p class="body notice">${payment.demo}</p>`}
    <div class="card due">
      <p class="body quiet">${payment.amount}</p>
      <b class="amount">${money(dueCents)}</b>
      <p class="caption quiet">${payment.inDollars}</p>
    </div>
    <h2 class="heading step">${payment.copyStep}</h2>
    <div class="card account">
      <b class="lead action">${payment.methods[account.method]}</b>
      ${fact(payment.accountNumber, ltr(account.accountNumber))}
      ${fact(payment.holder, isolate(account.holder))} ${fact(payment.note, ltr(number))}
    </div>`;
}

async function showBill(payToken: string) {
  const response = await fetch('/api/pay', { headers: { 'X-Pay-Token': payToken } });
  const bill: LinkedBill = await response.json();
  const view = document.getElementById(FIRST_VIEW_ID);
  if (!response.ok || !view) return;
  const data: FirstData = { ...dataOf(view), paying: { payToken, bill } };
  view.dataset.answers = JSON.stringify(data);

  // Anything but a plain request for money is left to the app, which explains it.
  if (!isOpenBill(bill) || !bill.payment.active || bill.progress.lastRejected || !data.shop) return;
  if (stageOf(bill, Date.parse(bill.paymentDeadline) <= data.now) !== 'pay') return;
  view
    .querySelector('.bill')
    ?.insertAdjacentHTML('afterbegin', billView(bill, data.shop.demo).markup);
}

function preloadScreen() {
  const links = document.head.querySelector('template');
  links?.replaceWith(links.content);
}

const payToken = payTokenIn(window.location.hash);
if (payToken) {
  showBill(payToken)
    // The app asks again, and says what went wrong.
    .catch(() => undefined)
    .finally(preloadScreen);
}
