import { enterAnswer, solveProblems } from '../support/maths.js';

async function startProof(app) {
  await app.ring();
  await app.press(app.t('ringing.getUp'));
}

export async function visitMaths({ app, capture }) {
  await app.loadSample({ dayCount: 0, alarmFields: { mathsLevel: 2 } });
  await startProof(app);
  await solveProblems(app, 1);
  await capture('proof-maths');
  await enterAnswer(app, 0);
  await capture('proof-maths-wrong');
  await app.ring();
  await capture('ringing-again');
}

export async function visitPhoto({ app, capture }) {
  const { t } = app;
  await app.loadSample({ dayCount: 0, alarmFields: { proofType: 'photo' } });
  await app.pressRow(t('date.everyDay'));
  await app.pressRow(t('spot.title'));
  await capture('spot-capture');
  await app.press(t('photo.take'));
  await app.getButton(t('spot.use')).waitFor();
  await capture('spot-review');
  await app.press(t('spot.use'));
  await app.press(t('common.save'));

  await app.callPhone('camera.setScene', 'hallway');
  await startProof(app);
  await app.press(t('photo.take'));
  await app.getText(t('photo.mismatch')).waitFor();
  await capture('proof-photo');
  await app.press(t('proof.cannotDoThis'));
  await capture('proof-maths-hard');
}

export async function visitSteps({ app, capture }) {
  const { t } = app;
  await app.loadSample({
    dayCount: 0,
    alarmFields: { proofType: 'steps', stepTarget: 40 },
  });
  await app.callPhone('motion.setPermission', 'denied');
  await startProof(app);
  await capture('proof-denied');
  await app.callPhone('motion.setPermission', 'granted');
  await app.resume();
  await app.getText(t('steps.start')).waitFor();
  await app.callPhone('motion.simulateWalk', 26);
  await capture('proof-steps');
}
