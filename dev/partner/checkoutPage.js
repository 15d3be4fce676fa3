import { readFileSync } from 'node:fs';

import { formatAmount, renderAmounts } from '../../server/src/pages/amounts.js';
import { html, renderDocument } from '../../server/src/pages/html.js';
import { TRANSLATIONS } from './translations.js';

const STYLESHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');

function renderPage(language, status, content) {
  const text = TRANSLATIONS[language];
  const { title, message } = text[status];
  return renderDocument({
    language,
    title: `${title} · ${text.partnerName}`,
    stylesheet: STYLESHEET,
    body: html`<header>
        <p class="test-notice">${text.testNotice}</p>
        <p class="partner-name">${text.partnerName}</p>
      </header>
      <main class="${status}">
        <h1>${title}</h1>
        <p class="message">${message}</p>
        ${content}
      </main>`,
  });
}

function renderButton(action, variant, label) {
  return html`<button name="action" value="${action}" class="${variant}">
    ${label}
  </button>`;
}

function renderReceipt({ receiptRef, paidAt, language }, text) {
  const date = new Date(paidAt).toLocaleDateString(language, {
    dateStyle: 'long',
  });
  return html`<dl class="receipt">
    <div>
      <dt>${text.receiptReference}</dt>
      <dd dir="ltr">${receiptRef}</dd>
    </div>
    <div>
      <dt>${text.paidOn}</dt>
      <dd><time datetime="${paidAt}">${date}</time></dd>
    </div>
  </dl>`;
}

function renderControls(checkout, text) {
  const { amountMinor, returnUrl } = checkout;
  const returnLink = html`<a href="${returnUrl}">${text.returnToApp}</a>`;
  const payLabel = text.pay(formatAmount(amountMinor, checkout));
  switch (checkout.status) {
    case 'open':
      return [
        renderButton('pay', 'primary', payLabel),
        renderButton('startBankPayment', 'secondary', text.startBankPayment),
        renderButton('decline', 'danger', text.decline),
        renderButton('leave', 'plain', text.leave),
      ];
    case 'processing':
      return [
        renderButton('settleBankPayment', 'primary', text.settleBankPayment),
        renderButton('failBankPayment', 'danger', text.failBankPayment),
        returnLink,
      ];
    default:
      return returnLink;
  }
}

/** The payment page, which becomes the receipt once it is paid. */
export function renderCheckoutPage(checkout) {
  const { language, status, lines, url } = checkout;
  const text = TRANSLATIONS[language];
  return renderPage(
    language,
    status,
    html`${renderAmounts(checkout, lines, text.total)}
      ${checkout.receiptRef && renderReceipt(checkout, text)}
      <form method="post" action="${url}">
        ${renderControls(checkout, text)}
      </form>`,
  );
}

/** Without a checkout there is no language to follow. */
export function renderNotFoundPage() {
  return renderPage('en', 'notFound');
}
