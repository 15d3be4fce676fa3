import { getPledgedMinor } from '../domain/totals.js';

/** `pledge` is null for a snooze that cannot be recorded. */
export function formatSnoozeLabel(pledge, { t, formatMoney }) {
  if (pledge === null) {
    return t('ringing.snoozeWithoutPledge');
  }
  const amount = formatMoney(pledge.amountMinor, pledge.currency);
  return pledge.isBillable
    ? t('ringing.snooze', { amount })
    : t('ringing.snoozeOverLimit');
}

export function formatRingTitle({ isTest, label }, { t }) {
  return isTest ? t('ringing.testTitle') : label || t('ringing.defaultTitle');
}

export function formatSnoozeTally(morning, { t, formatMoney, joinDetails }) {
  return joinDetails([
    t('ringing.snoozesSoFar', { count: morning.snoozes.length }),
    formatMoney(getPledgedMinor(morning), morning.currency),
  ]);
}

export function formatAlarmName(alarm, { formatTime }) {
  return `${formatTime(alarm)} ${alarm.label}`.trim();
}

function formatBody({ isTest, pledge }, { t }) {
  if (isTest) {
    return t('ringing.testBody');
  }
  return pledge?.isBillable && pledge.charityName
    ? t('notification.bodyWithCharity', { charity: pledge.charityName })
    : t('notification.body');
}

export function createTriggerText(ring, locale) {
  const { t } = locale;
  return {
    title: formatRingTitle(ring, locale),
    body: formatBody(ring, locale),
    snoozeAction: ring.isTest ? null : formatSnoozeLabel(ring.pledge, locale),
    getUpAction: t('ringing.getUp'),
    stopAction: t('notification.stop'),
    ringChannelName: t('notification.ringChannel'),
    backstopChannelName: t('notification.backstopChannel'),
  };
}
