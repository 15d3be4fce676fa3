import { expect, test } from './support/fixtures.js';
import { expectGiven, finishOnPartnerPage } from './support/payments.js';
import {
  addAlarm,
  finishSnoozedMorning,
  pickCharity,
  startFree,
  startSubscribed,
} from './support/setups.js';

function recordRequests(context) {
  const requests = [];
  context.on('request', request => requests.push(request));
  return requests;
}

test("a whole journey contacts only the app's API and the partner's page", async ({
  app,
  context,
  stack,
}) => {
  const requests = recordRequests(context);
  await startFree(app);
  await addAlarm(app, () => app.getField('Label').fill('Private'));
  await app.snooze(2);
  await finishSnoozedMorning(app);
  await app.openTab('Mornings');
  await app.openTab('Account');
  await app.pressRow('Choose a charity');
  await pickCharity(app, 'Clearwater Wells Trust');
  await finishOnPartnerPage(app, await app.openPaymentPage(), 'Pay €1.00');
  await expectGiven(app, '€1.00');

  const listOrigins = urls => new Set(urls.map(url => new URL(url).origin));
  expect(listOrigins(requests.map(request => request.url()))).toEqual(
    listOrigins([stack.previewUrl, stack.apiUrl, stack.partnerUrl]),
  );
  expect(
    requests.map(request => request.url() + request.postData()).join(),
  ).not.toContain('Private');
});

for (const [proofType, passProof] of Object.entries({
  photo: app => app.press('Take photo'),
  steps: app =>
    app
      .getText('Start walking')
      .waitFor()
      .then(() => app.callPhone('motion.simulateWalk', 32)),
})) {
  test(`a ${proofType} proof makes no request`, async ({ app, context }) => {
    await startSubscribed(app, { proofType });
    await app.ring();
    const requests = recordRequests(context);
    await app.press("I'm up");
    await passProof(app);
    await expect(app.getText('Passed')).toBeVisible();
    // A phone has these assets in its bundle.
    const isAsset = request =>
      ['font', 'media'].includes(request.resourceType());
    expect(requests.filter(request => !isAsset(request))).toEqual([]);
  });
}
