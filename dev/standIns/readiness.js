const DEFAULT_STATUSES = {
  notifications: 'ok',
  exactAlarms: 'ok',
  fullScreen: 'ok',
  battery: 'ok',
  alarmVolume: 'ok',
};
const BLOCKING_CHECK_IDS = ['notifications', 'exactAlarms', 'alarmVolume'];

/** Opening a check's settings fixes it and returns to the app. */
export function createReadinessStandIn({ persistence, lifecycle }) {
  const readStatuses = () =>
    persistence.readValue('readiness') ?? DEFAULT_STATUSES;
  const getStatus = id => readStatuses()[id];
  const setStatus = (id, status) =>
    persistence.writeValue('readiness', { ...readStatuses(), [id]: status });
  let appSettingsVisitCount = 0;

  return {
    getChecks: async () =>
      Object.keys(readStatuses()).map(id => ({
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

    getStatus,
    setStatus,
    getAppSettingsVisitCount: () => appSettingsVisitCount,
  };
}
