import { advanceStatus, markRefused } from './checkoutQueries.js';
import { isAwaitingPartner } from './checkoutState.js';
import { listDonations } from './donationQueries.js';
import { PartnerError, PartnerRefusal } from './partnerClient.js';
import { readPartnerReport } from './partnerReport.js';

/**
 * Keeps stored checkouts in step with the partner's. Each method takes a stored
 * checkout and returns it as it then stands.
 *
 * No lock or connection is held while the partner is asked. Its calls are
 * idempotent and a status only moves forward, so concurrent and repeated calls
 * are safe, and so is a crash between any two steps.
 */
export function createReconciler({ pool, partner, log }) {
  async function createAtPartner({ id, currency, language, publicUrl }) {
    const donations = await listDonations(pool, id);
    return partner.createCheckout({
      reference: id,
      currency,
      language,
      lines: donations.map(donation => ({
        partnerAccountId: donation.partnerAccountId,
        name: donation.charityName,
        amountMinor: donation.amountMinor,
      })),
      returnUrl: `${publicUrl}/return/${language}/${id}`,
      cancelUrl: `${publicUrl}/cancel/${language}/${id}`,
    });
  }

  async function applyRefusal(checkout, refusal) {
    const { code, minimumMinor, partnerAccountId } = refusal;
    const donations = await listDonations(pool, checkout.id);
    const charityId = donations.find(
      donation => donation.partnerAccountId === partnerAccountId,
    )?.charityId;
    return markRefused(pool, checkout.id, { code, minimumMinor, charityId });
  }

  /** The one path by which anything that the partner says is stored. */
  async function applyPartnerReply(checkout, callPartner) {
    try {
      const report = readPartnerReport(checkout, await callPartner());
      const updated = await advanceStatus(pool, checkout.id, report);
      if (report.status === 'paid' && updated.status !== 'paid') {
        log.error(
          { reference: checkout.id, status: updated.status },
          'partner reports payment of a closed checkout',
        );
      }
      return updated;
    } catch (error) {
      if (error instanceof PartnerRefusal) {
        return applyRefusal(checkout, error);
      }
      throw error;
    }
  }

  /** Reads the partner's copy, and creates it if it may not exist yet. */
  async function syncCheckout(checkout) {
    if (!isAwaitingPartner(checkout)) {
      return checkout;
    }
    return applyPartnerReply(checkout, () =>
      checkout.partnerCheckoutId
        ? partner.readCheckout(checkout.partnerCheckoutId)
        : createAtPartner(checkout),
    );
  }

  /** As `syncCheckout`, but a partner failure yields the stored checkout. */
  async function trySyncCheckout(checkout) {
    try {
      return await syncCheckout(checkout);
    } catch (error) {
      if (!(error instanceof PartnerError)) {
        throw error;
      }
      log.warn({ err: error }, 'checkout sync failed');
      return checkout;
    }
  }

  /** A webhook may outrun the reply that carries `partnerCheckoutId`. */
  async function syncAfterWebhook(checkout, partnerCheckoutId) {
    if (checkout.status === 'paid') {
      return checkout;
    }
    return applyPartnerReply(checkout, () =>
      partner.readCheckout(checkout.partnerCheckoutId ?? partnerCheckoutId),
    );
  }

  async function cancelAtPartner(checkout) {
    if (!isAwaitingPartner(checkout)) {
      return checkout;
    }
    return applyPartnerReply(checkout, async () => {
      // After a lost reply, repeating the create is the only way to get the id.
      const id =
        checkout.partnerCheckoutId ?? (await createAtPartner(checkout)).id;
      return partner.cancelCheckout(id);
    });
  }

  return { syncCheckout, trySyncCheckout, syncAfterWebhook, cancelAtPartner };
}
