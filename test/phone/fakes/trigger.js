const TRIGGER_TEXT = {
  title: 'Work',
  body: 'Each snooze gives €0.50',
  snoozeAction: 'Snooze (+€0.50)',
  getUpAction: 'Get up',
  stopAction: 'Stop',
  ringChannelName: 'Alarms',
  backstopChannelName: 'Backup alarm',
};

/** Builds a ring that is due in one minute. */
export function buildTrigger({ text, ...overrides } = {}) {
  return {
    id: 'ring_1',
    kind: 'ring',
    at: Date.now() + 60_000,
    durationMs: 600_000,
    ring: { id: 'ring', toneId: 'marimba', attemptStartedAt: null },
    text: { ...TRIGGER_TEXT, ...text },
    ...overrides,
  };
}
