import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations.js';
import { getLocalDate, getLocalTime } from '../../src/domain/localTime.js';
import { Buttons, Checkbox, Group, Select } from './fields.jsx';

const ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Istanbul',
  'Asia/Riyadh',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];

function formatClock(now, zone) {
  const { hour, minute } = getLocalTime(now, zone);
  const time = [hour, minute, new Date(now).getUTCSeconds()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return `${getLocalDate(now, zone)} ${time}`;
}

export default function ClockGroup({ phone, resumeAfter }) {
  const { clock, locale } = phone;
  const moveClock = deltaMs => () => clock.setNow(clock.getNow() + deltaMs);
  return (
    <Group title="Clock">
      <time>{formatClock(clock.getNow(), clock.getZone())}</time>
      <button type="button" className="primary" onClick={phone.jumpToNextRing}>
        Jump to next ring
      </button>
      <Buttons
        actions={{
          '−1 h': moveClock(-HOUR_MS),
          '+1 min': moveClock(MINUTE_MS),
          '+1 h': moveClock(HOUR_MS),
          '+1 day': moveClock(DAY_MS),
        }}
      />
      <Select
        label="Zone"
        options={ZONES}
        value={clock.getZone()}
        onChange={clock.setZone}
      />
      <Checkbox
        label="24-hour clock"
        isChecked={locale.getDeviceLocale().uses24HourClock}
        onChange={resumeAfter(locale.setUses24HourClock)}
      />
    </Group>
  );
}
