import { html } from '../html';

it('keeps every value as text, in lists and nested templates too', () => {
  const typed = '"><img src=x> & co';
  const safe = '&quot;&gt;&lt;img src=x&gt; &amp; co';
  const rows = [typed, 0].map((value) => html`<b title="${value}">${value}</b>`);
  expect(html`${rows}${false}${null}${[typed]}`.markup).toBe(
    `<b title="${safe}">${safe}</b><b title="0">0</b>${safe}`,
  );
});
