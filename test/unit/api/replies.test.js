import { parseStatus } from '../../../src/api/replies.js';

test.each(['https://partner.example/pay/1', 'http://127.0.0.1:4000/pay/1'])(
  'the address %s is kept',
  checkoutUrl => {
    expect(parseStatus({ state: 'pending', checkoutUrl }).checkoutUrl).toBe(
      checkoutUrl,
    );
  },
);

test.each([
  'http://partner.example/',
  'http://localhost.partner.example/',
  'tel:123',
  undefined,
])('the address %s is dropped', receiptUrl => {
  expect(parseStatus({ state: 'paid', receiptUrl }).receiptUrl).toBeNull();
});
