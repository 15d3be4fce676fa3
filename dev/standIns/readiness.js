const CHECK_IDS = {
  service: [
    'notifications',
    'exactAlarms',
    'fullScreen',
    'battery',
    'alarmVolume',
  ],
  chain: ['notifications', 'silentSwitch'],
};
const BLOCKING_CHECK_IDS = ['notifications', 'exactAlarms', 'alarmVolume'];

/** Opening a check's settings fixes it and returns to the app. */
export function createReadinessStandIn({ persistence, lifecycle, ringStyle }) {
  const readStatuses = () =>
    persistence.readValue('readiness') ?? { silentSwitch: 'unknown' };
  const getStatus = id => readStatuses()[id] ?? 'ok';
  const setStatus = (id, status) =>
    persistence.writeValue('readiness', { ...readStatuses(), [id]: status });
  let appSettingsVisitCount = 0;

  return {
    getChecks: async () =>
      CHECK_IDS[ringStyle].map(id => ({
        id,
        status: getStatus(id),
        isBlocking: getStatus(id) !== 'ok' && BLOCKING_CHECK_IDS.includes(id),
      })),
    async requestNotifications() {
      if (getStatus('notifications') === 'unrequested') {
        setStatus('notifications', 'ok');
      }
      return getStatus('notifications') === 'ok';
    },
    async openCheckSettings(id) {
      setStatus(id, 'ok');
      lifecycle.setForeground(true);
    },
    async openAppSettings() {
      appSettingsVisitCount += 1;
    },

    checkIds: CHECK_IDS[ringStyle],
    getStatus,
    setStatus,
    getAppSettingsVisitCount: () => appSettingsVisitCount,
  };
}
