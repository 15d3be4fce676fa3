import { UUID_SCHEMA } from '../http/uuid.js';
import { LANGUAGES } from '../pages/translations.js';

const MAX_LINE_COUNT = 50;

export const CREATE_DONATION_SCHEMA = {
  body: {
    type: 'object',
    required: ['charityId', 'amountMinor', 'currency'],
    properties: {
      // PostgreSQL rejects text that contains NUL.
      charityId: { type: 'string', maxLength: 200, pattern: '^[^\\0]+$' },
      amountMinor: { type: 'integer', minimum: 1 },
      currency: { type: 'string', pattern: '^[A-Z]{3}$' },
      checkoutId: UUID_SCHEMA,
      checkoutSize: {
        type: 'integer',
        minimum: 1,
        maximum: MAX_LINE_COUNT,
        default: 1,
      },
      language: { enum: LANGUAGES, default: 'en' },
    },
    if: { properties: { checkoutSize: { const: 1 } } },
    else: { required: ['checkoutId'] },
  },
};

export const READ_DONATION_SCHEMA = {
  params: { type: 'object', properties: { donationId: UUID_SCHEMA } },
};

export const CANCEL_CHECKOUT_SCHEMA = {
  params: { type: 'object', properties: { checkoutId: UUID_SCHEMA } },
};
