import { AxiosError } from 'axios';
import { matchesCharity } from '../../src/domain/searchText.js';
import { SAMPLE_CHARITIES } from '../charities/sampleCharities.js';

const PAGE_SIZE = 20;

function searchCharities({ query, page, country }) {
  const matches = SAMPLE_CHARITIES.filter(
    charity =>
      matchesCharity(charity, query) &&
      (!country || charity.country === country),
  );
  const end = page * PAGE_SIZE;
  return {
    items: matches.slice(end - PAGE_SIZE, end),
    nextPage: end < matches.length ? page + 1 : null,
  };
}

/** Fails every request of `adapter` while the simulated phone is offline. */
export function requireConnection(adapter, connectivity) {
  return async config => {
    if (!connectivity.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return adapter(config);
  };
}

/** A fake axios adapter that stands in for the API and the partner. */
export function createApiStandIn({ persistence, pageUrl }) {
  const readCheckouts = () => persistence.readValue('checkouts') ?? {};

  function updateCheckout(id, changes) {
    const previous = readCheckouts()[id] ?? { id, state: 'pending', lines: {} };
    const checkout =
      previous.state === 'pending' ? { ...previous, ...changes } : previous;
    persistence.writeValue('checkouts', { ...readCheckouts(), [id]: checkout });
    return checkout;
  }

  function createDonation({ checkoutId, ...line }) {
    const previousLines = readCheckouts()[checkoutId]?.lines;
    updateCheckout(checkoutId, {
      lines: { ...previousLines, [line.charityId]: line },
    });
    const { checkoutUrl = null } = getStatus(checkoutId);
    return { donationId: `${checkoutId}_${line.charityId}`, checkoutUrl };
  }

  function getStatus(checkoutId) {
    const { state } = readCheckouts()[checkoutId];
    const receiptRef = `TEST-${checkoutId.slice(-8).toUpperCase()}`;
    const details = {
      pending: { checkoutUrl: `${pageUrl}?checkout=${checkoutId}` },
      paid: { receiptRef, receiptUrl: `${pageUrl}?receipt=${receiptRef}` },
    };
    return { state, ...details[state] };
  }

  function routeRequest({ method, url, params, data }) {
    const [, resource, id] = url.split('/');
    switch (`${method} ${resource}`) {
      case 'get charities':
        return searchCharities(params);
      case 'post donations':
        return createDonation(JSON.parse(data));
      case 'get donations':
        return getStatus(id.split('_')[0]);
      case 'post checkouts':
        return { state: updateCheckout(id, { state: 'cancelled' }).state };
      default:
        throw new Error(`The API stand-in has no route for ${method} ${url}.`);
    }
  }

  return {
    adapter: async config => ({
      config,
      status: 200,
      headers: {},
      data: routeRequest(config),
    }),

    listCheckouts: () => Object.values(readCheckouts()),
    /** `state` is 'paid', 'cancelled' or 'failed'. The first one is final. */
    closeCheckout: (id, state) => updateCheckout(id, { state }),
  };
}
