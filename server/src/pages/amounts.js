import { html } from './html.js';

export function formatAmount(amountMinor, { currency, language }) {
  const format = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
  });
  // Intl reads a string as an exact decimal, so no float holds the amount.
  return format.format(`${amountMinor}E-2`);
}

/** A list of `lines` (`{name, amountMinor}`) with the checkout's total. */
export function renderAmounts(checkout, lines, totalLabel) {
  const total = { name: totalLabel, amountMinor: checkout.amountMinor };
  const rows = [...lines, total].map(
    ({ name, amountMinor }) =>
      html`<div>
        <dt><bdi>${name}</bdi></dt>
        <dd>${formatAmount(amountMinor, checkout)}</dd>
      </div>`,
  );
  return html`<dl class="amounts">${rows}</dl>`;
}
