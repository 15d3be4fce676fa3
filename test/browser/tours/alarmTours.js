export async function visitFirstMorning({ app, capture }) {
  const { t } = app;
  await capture('first-run');
  await app.pressRow(t('settings.currency'));
  await capture('currency-sheet');
  await app.press(t('exit.cancel'));
  await app.press(t('firstRun.start'));
  await capture('alarms-empty');
  await app.openTab('Mornings');
  await app.getText(t('mornings.emptyTitle')).waitFor();
  await capture('mornings-empty');
  await app.openTab('Account');
  await capture('account-empty');

  await app.callPhone('readiness.setStatus', 'notifications', 'unrequested');
  await app.resume();
  await app.press(t('alarms.add'));
  await app.getField(t('editor.pledge.label')).fill('1.000');
  await app.press(t('common.save'));
  await capture('editor-error');
  await app.getField(t('editor.pledge.label')).fill('1,50');
  await app.pressRow(t('tone.first_light'));
  await capture('tone-sheet');
  await app.press(t('common.done'));
  await app.pressRow(t('editor.snoozeLength'));
  await capture('snooze-sheet');
  await app.page.keyboard.press('Escape');
  await app.press(t('common.save'));
  await capture('permission-sheet');
  await app.press(t('readiness.allow'));

  await app.snooze();
  await capture('alarms-snoozed');
  await app.openTab('Account');
  await capture('account-no-charity');
}

export async function visitDailyUse({ app, capture }) {
  const { t, page } = app;
  await app.loadSample();
  await capture('alarms');
  await page.getByRole('switch').first().click();
  await capture('switch-off-sheet');
  await app.pressRow(t('date.tomorrow'));
  await page.getByRole('switch').last().click();
  await capture('alarms-skipping');
  await app.press(t('alarms.undoSkip'));
  await app.press(t('bedside.title'));
  await capture('bedside');
  await app.press(t('bedside.exit'));

  await app.pressRow(t('date.everyDay'));
  await capture('editor');
  await app.getText(t('common.notice')).scrollIntoViewIfNeeded();
  await capture('editor-proof');
  await app.press(t('alarms.delete'));
  await capture('delete-sheet');
  await page.keyboard.press('Escape');
  await app.press(t('exit.cancel'));

  await app.openTab('Mornings');
  await app.getText(t('mornings.usualWakeUp')).waitFor();
  await capture('mornings');
  await page
    .getByRole('button', { name: new RegExp(`^${t('date.yesterday')}`) })
    .click();
  await capture('receipt');
  await app.press(t('common.done'));
  await app.snooze();
  await app.ring();
  await capture('ringing');
}

export async function visitSubscription({ app, capture }) {
  const { t } = app;
  await app.loadSample();
  await app.callPhone('billing.setSubscribed', false);
  await app.resume();
  await capture('alarms-lapsed');
  await app.callPhone('billing.setStoreMode', 'offline');
  await app.press(t('alarms.resubscribe'));
  await capture('subscription-unavailable');
  await app.callPhone('billing.setStoreMode', 'pending');
  await app.press(t('common.retry'));
  await capture('subscription');
  await app.pressRow('€1.99');
  await capture('subscription-pending');
  await app.callPhone('billing.approvePendingPurchase');
  await capture('subscription-active');
  await app.press(t('subscription.terms'));
  await capture('about');

  await app.callPhone('billing.setSubscribed', false);
  await app.resume();
  await app.restart();
  await app.callPhone('billing.setStoreMode', 'hang');
  await app.press(t('alarms.resubscribe'));
  await capture('subscription-loading');
}

export async function visitLongValues({ app, capture }) {
  const { t, page } = app;
  await app.loadSample({
    currency: 'TRY',
    settings: { monthlyLimitMinor: 1500000 },
    snoozeCounts: [40, 31, 0, 38, 27],
    daysPerDonation: 9,
    charityName:
      'The Northern Archipelago Benevolent Society for Retired Lighthouse Keepers and Their Families',
    alarmFields: {
      label: 'Catch the first ferry to the far islands',
      pledgeMinor: 5000,
      snoozeMinutes: 1,
    },
  });
  await capture('long-alarms');
  await app.pressRow(t('date.everyDay'));
  await capture('long-editor');
  await app.press(t('exit.cancel'));
  await app.openTab('Account');
  await capture('long-account');
  await app.openTab('Mornings');
  await app.getText(t('mornings.usualWakeUp')).waitFor();
  await capture('long-mornings');
  await page
    .getByRole('button', { name: new RegExp(`^${t('date.yesterday')}`) })
    .click();
  await capture('long-receipt');
  await app.ring();
  await capture('long-ringing');
}
