import assert from 'node:assert/strict';
import { readStoredItems } from '../support/sleeper.js';
import { CURRENCIES } from './arbitraries.js';
import { sumBillable } from './moneyModel.js';

function sumInCurrency(items, currency) {
  return items
    .filter(item => item.currency === currency)
    .reduce((total, item) => total + item.amountMinor, 0);
}

function listLiveDonations(phone) {
  return readStoredItems(phone, 'donations').filter(({ state }) =>
    ['pending', 'paid'].includes(state),
  );
}

export function assertMoneyBalances({ phone, model }) {
  const donations = listLiveDonations(phone);
  const unpaid = phone
    .getRecord()
    .balances.filter(balance => balance.donationId === null);
  for (const currency of CURRENCIES) {
    assert.equal(
      sumInCurrency([...unpaid, ...donations], currency),
      sumBillable(model.snoozes, { currency }),
      `Unpaid + pending + paid differs from billable in ${currency}.`,
    );
  }
  const balanceIds = donations.flatMap(donation => donation.balanceIds);
  assert.equal(
    new Set(balanceIds).size,
    balanceIds.length,
    'A snooze is in two live donations.',
  );
}

export function assertPartnerAgrees({ phone }) {
  const isPaid = ({ state }) => state === 'paid';
  const partnerLines = phone.services.apiStandIn
    .listCheckouts()
    .filter(isPaid)
    .flatMap(({ lines }) => Object.values(lines));
  for (const currency of CURRENCIES) {
    assert.equal(
      sumInCurrency(listLiveDonations(phone).filter(isPaid), currency),
      sumInCurrency(partnerLines, currency),
      `The paid total differs from the partner's in ${currency}.`,
    );
  }
}

export function assertNothingLost({ phone, model }) {
  const describeSnooze = ({ at, amountMinor, currency, billable }) =>
    `${at} ${amountMinor} ${currency} ${billable}`;
  assert.deepEqual(
    new Set(phone.listMornings().map(({ id }) => id)),
    model.morningIds,
    'Stored mornings differ from the opened ones.',
  );
  assert.deepEqual(
    phone.listSnoozes().map(describeSnooze).sort(),
    model.snoozes.map(describeSnooze).sort(),
  );
}
