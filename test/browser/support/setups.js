/** Leaves the app on the empty alarm list, on the free tier. */
export async function startFree(app) {
  await app.launch();
  await app.press('Get started');
}

/** Adds the default 07:00 alarm, after `editAlarm` has changed its fields. */
export async function addAlarm(app, editAlarm) {
  await app.press('Add alarm');
  await editAlarm?.();
  await app.press('Save');
  await app.getControl('heading', 'Alarms').waitFor();
}

/** Leaves a subscriber on the list, with a daily 06:45 alarm and a charity. */
export async function startSubscribed(app, alarmFields, options) {
  await app.launch();
  await app.loadSample({
    dayCount: 0,
    alarmCount: 1,
    alarmFields: { proofType: 'none', ...alarmFields },
    ...options,
  });
}

export async function finishSnoozedMorning(app) {
  await app.press("I'm up now");
  await app.press('Done');
}

/** Leaves the app on Account with €1.50 unpaid. */
export async function startWithPledge(app) {
  await startSubscribed(app, { pledgeMinor: 150 });
  await app.snooze();
  await app.openTab('Account');
}

export async function pickCharity(app, name) {
  await app.page.getByRole('searchbox').fill(name);
  await app.pressRow(name);
}
