export async function visitReadiness({ app, capture }) {
  const { t } = app;
  await app.loadSample({ dayCount: 0 });
  await app.callPhone('readiness.setStatus', 'exactAlarms', 'failed');
  await app.callPhone('readiness.setStatus', 'battery', 'failed');
  await app.resume();
  await capture('alarms-cannot-ring');
  await app.press(t('readiness.fixNow'));
  await capture('readiness');
}

export async function visitStorageFailures({ app, capture }) {
  const { t, page } = app;
  await app.loadSample();
  await app.callPhone('storage.writeValues', { 'mornings/2026-12': '{"item' });
  await app.openTab('Mornings');
  await app.getText(t('history.unreadableTitle')).waitFor();
  await capture('mornings-damaged');

  await app.openTab('Alarms');
  await app.callPhone('storage.setMode', 'full');
  await page.getByRole('switch').last().click();
  await app.getText(t('failure.unsaved.title')).waitFor();
  await capture('storage-full');

  await app.callPhone('storage.setMode', 'unreadable');
  await app.restart();
  await capture('storage-unreadable');
  await app.ring();
  await capture('ringing-without-storage');
}
