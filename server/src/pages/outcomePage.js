import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getPayableUrl } from '../donations/checkoutState.js';
import { renderAmounts } from './amounts.js';
import { html, renderDocument } from './html.js';
import { TRANSLATIONS } from './translations.js';

const APP_URL = 'dawnate://account';
const STYLESHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const STYLESHEET_HASH = createHash('sha256')
  .update(STYLESHEET)
  .digest('base64');

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    `style-src 'sha256-${STYLESHEET_HASH}'`,
    'img-src data:',
    "frame-ancestors 'none'",
  ].join('; '),
  'x-content-type-options': 'nosniff',
  // The URL grants access to the checkout, so it is neither cached nor sent on.
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
};

const LOGO = html`<svg class="logo" viewBox="0 0 100 100" aria-hidden="true">
  <path class="rays" d="M50 8v11M22 19l7 8M78 19l-7 8M7 46h10M93 46H83" />
  <path
    class="heart"
    d="M50 76C36 66 26 58 26 46c0-13 17-18 24-5 7-13 24-8 24 5 0 12-10 20-24 30z"
  />
  <path class="horizon" d="M12 90q38-14 76 0" />
</svg>`;

function renderReceipt({ receiptRef, receiptUrl }, text) {
  const link =
    receiptUrl &&
    html`<a class="pill" href="${receiptUrl}">${text.verifyReceipt}</a>`;
  return html`<div class="receipt">
    <p>
      <span>${text.receiptReference}</span>
      <bdi dir="ltr">${receiptRef}</bdi>
    </p>
    ${link}
  </div>`;
}

function renderSummary({ checkout, donations }, text) {
  const lines = donations.map(({ charityName, amountMinor }) => ({
    name: charityName,
    amountMinor,
  }));
  const paymentUrl = getPayableUrl(checkout);
  const resumeLink =
    paymentUrl &&
    html`<a class="button dawn" href="${paymentUrl}">${text.resumePayment}</a>`;
  return html`<div class="card">
      ${renderAmounts(checkout, lines, text.total)}
      ${checkout.receiptRef && renderReceipt(checkout, text)}
    </div>
    ${resumeLink}`;
}

/**
 * `outcome` is a key in the translations. `summary`, if there is one to show,
 * is `{checkout, donations}`.
 */
export function renderOutcomePage(language, outcome, summary) {
  const text = TRANSLATIONS[language];
  const { title, message } = text[outcome];
  return renderDocument({
    language,
    title: `${title} · Dawnate`,
    stylesheet: STYLESHEET,
    body: html`<header><b>Dawnate</b> ${text.tagline}</header>
      <main class="${outcome}">
        <div class="banner">
          ${LOGO}
          <h1>${title}</h1>
          <p>${message}</p>
        </div>
        ${summary && renderSummary(summary, text)}
        <a class="button" href="${APP_URL}">${text.backToApp}</a>
        <p class="hint">${text.closeHint}</p>
      </main>
      <footer>${text.notice}</footer>`,
  });
}
