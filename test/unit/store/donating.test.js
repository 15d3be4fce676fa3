import { AxiosError } from 'axios';
import { resolveSnooze } from '../../../src/domain/pledges.js';
import { sumAmounts } from '../../../src/domain/totals.js';
import {
  selectCheckoutNotice,
  selectCheckouts,
  selectPaidDonations,
  selectUnpaidTotals,
} from '../../../src/store/selectors.js';
import { saveAlarm } from '../../../src/store/thunks/alarmThunks.js';
import {
  cancelCheckout,
  resumeCheckout,
  sendDonations,
} from '../../../src/store/thunks/donationThunks.js';
import { loadArchive } from '../../../src/store/thunks/historyThunks.js';
import { OTHER_CHARITY, setUpSleeper } from '../../support/sleeper.js';
import { flushPromises } from '../../support/testPhone.js';

/** €0.50 is pledged to one charity and €2.00 to another. */
async function setUpPledges() {
  const phone = await setUpSleeper();
  await phone.snoozeNextRings(1);
  await phone.getUp();
  await phone.dispatch(
    saveAlarm({ id: 'A', pledgeMinor: 200, charityId: OTHER_CHARITY.id }),
  );
  await phone.snoozeNextRings(1);
  return phone;
}

async function setUpCheckout() {
  const phone = await setUpPledges();
  await phone.dispatch(sendDonations('EUR'));
  const [{ id: checkoutId }] = selectCheckouts(phone.getState());
  const closeCheckout = state =>
    phone.services.apiStandIn.closeCheckout(checkoutId, state);
  return { phone, checkoutId, closeCheckout };
}

function getTotals({ getState }) {
  return {
    unpaid: sumAmounts(selectUnpaidTotals(getState())),
    pending: sumAmounts(selectCheckouts(getState())),
    paid: sumAmounts(selectPaidDonations(getState())),
  };
}

test('a double tap on Send opens one page for both charities', async () => {
  const phone = await setUpPledges();
  await Promise.all([
    phone.dispatch(sendDonations('EUR')),
    phone.dispatch(sendDonations('EUR')),
  ]);
  expect(phone.host.openedUrls).toHaveLength(1);
  expect(selectCheckouts(phone.getState())).toMatchObject([
    { donations: [{ amountMinor: 50 }, { amountMinor: 200 }] },
  ]);
});

test.each([
  ['paid', { unpaid: 0, pending: 0, paid: 250 }, 'donated'],
  ['cancelled', { unpaid: 250, pending: 0, paid: 0 }, 'unpaid'],
  ['failed', { unpaid: 250, pending: 0, paid: 0 }, 'unpaid'],
  ['pending', { unpaid: 0, pending: 250, paid: 0 }, 'pending'],
])(
  'a launch applies the state "%s" and opens no page',
  async (state, expectedTotals, expectedStatus) => {
    const { phone, closeCheckout } = await setUpCheckout();
    closeCheckout(state);
    await phone.launch();
    expect(getTotals(phone)).toEqual(expectedTotals);
    expect(
      resolveSnooze(phone.listSnoozes()[0], phone.getRecord().balances, [])
        .status,
    ).toBe(expectedStatus);
    expect(phone.host.openedUrls).toHaveLength(1);
  },
);

test('a snooze made while a payment is pending does not join it', async () => {
  const { phone, closeCheckout } = await setUpCheckout();
  await phone.snoozeNextRings(1);
  closeCheckout('paid');
  await phone.resume();
  expect(getTotals(phone)).toEqual({ unpaid: 200, pending: 0, paid: 250 });
});

test('a payment that beats the cancel is paid', async () => {
  const { phone, checkoutId, closeCheckout } = await setUpCheckout();
  closeCheckout('paid');
  await phone.dispatch(cancelCheckout(checkoutId));
  expect(selectPaidDonations(phone.getState())).toMatchObject(
    Array(2).fill({ receiptRef: expect.any(String) }),
  );
});

test('an offline cancel survives a restart and runs on reconnect', async () => {
  const { phone, checkoutId } = await setUpCheckout();
  await phone.services.connectivity.setOnline(false);
  await phone.dispatch(cancelCheckout(checkoutId));
  await phone.launch();
  expect(getTotals(phone).pending).toBe(250);
  await phone.services.connectivity.setOnline(true);
  expect(getTotals(phone).unpaid).toBe(250);
});

test('no request is made until the links are saved', async () => {
  const phone = await setUpPledges();
  phone.services.storage.setMode('full');
  await phone.dispatch(sendDonations('EUR'));
  await phone.resume();
  expect(phone.services.apiStandIn.listCheckouts()).toEqual([]);
  expect(selectCheckoutNotice(phone.getState()).type).toBe('unsaved');
});

test.each([
  [200, '<html>Log in to this network</html>'],
  [404, { code: 'donation_not_found' }],
  [422, { code: 'invalid_request' }],
  [429, { code: 'rate_limited' }],
  [500, { state: 'failed' }],
])('a %i reply of %j to a cancel unlinks nothing', async (status, data) => {
  const { phone, checkoutId } = await setUpCheckout();
  phone.services.apiOptions.adapter = async config => {
    const response = { config, status, data, headers: {} };
    if (!config.validateStatus(status)) {
      throw new AxiosError('Request failed', null, config, null, response);
    }
    return response;
  };
  await phone.dispatch(cancelCheckout(checkoutId));
  expect(getTotals(phone).pending).toBe(250);
  expect(selectCheckoutNotice(phone.getState()).type).toBe('unreachable');
});

// Send makes seven calls: three writes, three requests and the page.
test.each([0, 1, 2, 3, 4, 5, 6])(
  'a kill before call %i of Send still pays exactly once',
  async callIndex => {
    const phone = await setUpPledges();
    let callCount = 0;
    phone.onCall = () => callCount++ === callIndex && phone.kill();
    await phone.dispatch(sendDonations('EUR'));
    expect(phone.isRunning()).toBe(false);

    await phone.launch();
    const [checkout] = selectCheckouts(phone.getState());
    await phone.dispatch(
      checkout ? resumeCheckout(checkout.id) : sendDonations('EUR'),
    );
    const { listCheckouts, closeCheckout } = phone.services.apiStandIn;
    listCheckouts().forEach(({ id }) => closeCheckout(id, 'paid'));
    phone.services.links.deliverUrl('dawnate://account');
    await flushPromises();
    await phone.dispatch(loadArchive('donations'));
    expect(
      sumAmounts(listCheckouts().flatMap(({ lines }) => Object.values(lines))),
    ).toBe(250);
    expect(getTotals(phone)).toEqual({ unpaid: 0, pending: 0, paid: 250 });
  },
);
