import {
  parseCharityPage,
  parseCreatedDonation,
  parseRefusal,
  parseStatus,
} from './replies.js';

export function createApi(client) {
  return {
    async searchCharities({ query, page, country }, signal) {
      const params = { query, page, country };
      const { data } = await client.get('/charities', { params, signal });
      return parseCharityPage(data);
    },

    /** Idempotent. Resolves to `{state, serverId}` or `{state, refusal}`. */
    async createDonation(line) {
      try {
        const { data } = await client.post('/donations', line);
        return parseCreatedDonation(data);
      } catch (error) {
        return parseRefusal(error);
      }
    },

    async getDonationStatus(serverId) {
      const path = `/donations/${encodeURIComponent(serverId)}`;
      const { data } = await client.get(path);
      return parseStatus(data);
    },

    async cancelCheckout(checkoutId) {
      const { data } = await client.post(`/checkouts/${checkoutId}/cancel`, {});
      return parseStatus(data);
    },
  };
}
