import { findCheckout } from '../donations/checkoutQueries.js';
import { listDonations } from '../donations/donationQueries.js';
import { ApiError, reportError } from '../http/errors.js';
import { isUuid } from '../http/uuid.js';
import { PAGE_HEADERS, renderOutcomePage } from './outcomePage.js';
import { LANGUAGES } from './translations.js';

// The language is in the URL so that it is known even if the database is down.
function sendErrorPage(error, request, reply) {
  const { statusCode } = reportError(error, request);
  const { language } = request.params;
  const page = renderOutcomePage(
    LANGUAGES.includes(language) ? language : 'en',
    statusCode === 404 ? 'notFound' : 'unconfirmed',
  );
  reply.code(statusCode).headers(PAGE_HEADERS).send(page);
}

/** The pages to which the partner sends the donor's browser. */
export async function pageRoutes(app, { pool, reconciler }) {
  function addPage(path, updateCheckout) {
    // A HEAD request, such as a link checker's, must not cancel a payment.
    app.get(path, { exposeHeadRoute: false }, async (request, reply) => {
      const { reference } = request.params;
      const stored = isUuid(reference) && (await findCheckout(pool, reference));
      if (!stored) {
        throw new ApiError(404, 'not_found', 'Checkout not found');
      }
      const checkout = await updateCheckout(stored);
      const donations = await listDonations(pool, checkout.id);
      reply.headers(PAGE_HEADERS);
      return renderOutcomePage(checkout.language, checkout.status, {
        checkout,
        donations,
      });
    });
  }

  app.setErrorHandler(sendErrorPage);
  // Arriving here proves nothing, so the page shows what the partner reports.
  addPage('/return/:language/:reference', reconciler.syncCheckout);
  // Leaving a payment page does not close it, so this page does.
  addPage('/cancel/:language/:reference', reconciler.cancelAtPartner);
}
