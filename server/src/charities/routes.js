import { MAX_QUERY_LENGTH } from '../../../src/domain/searchText.js';
import { ApiError } from '../http/errors.js';
import { MAX_PAGE } from './limits.js';
import { createCharitySearch } from './search.js';

const SEARCH_SCHEMA = {
  querystring: {
    type: 'object',
    properties: {
      query: { type: 'string', maxLength: MAX_QUERY_LENGTH, default: '' },
      // Not an integer type: Ajv coerces "Infinity" and then skips `maximum`.
      page: { type: 'string', default: '' },
      country: { type: 'string', pattern: '^([A-Za-z]{2})?$', default: '' },
    },
  },
};

function parsePage(text) {
  const page = text === '' ? 1 : Number(text);
  if (!Number.isInteger(page) || page < 1 || page > MAX_PAGE) {
    const message = `page must be an integer from 1 to ${MAX_PAGE}`;
    throw new ApiError(400, 'invalid_request', message);
  }
  return page;
}

export async function charityRoutes(app, { pool }) {
  const searchCharities = createCharitySearch(pool);

  app.get('/charities', { schema: SEARCH_SCHEMA }, request => {
    const { query, page, country } = request.query;
    return searchCharities({
      query,
      page: parsePage(page),
      country: country.toUpperCase(),
    });
  });
}
