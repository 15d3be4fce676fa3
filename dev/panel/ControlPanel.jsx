import { STORE_MODES } from '../standIns/billing.js';
import { STORAGE_MODES } from '../standIns/storage.js';
import ClockGroup from './ClockGroup.jsx';
import { Buttons, Checkbox, Group, Select } from './fields.jsx';
import SensorGroup from './SensorGroup.jsx';

const CHECK_LABELS = {
  exactAlarms: 'Exact alarms allowed',
  fullScreen: 'Full screen allowed',
  battery: 'Battery unrestricted',
  alarmVolume: 'Volume turned up',
};

export default function ControlPanel({ phone, onChange }) {
  const { billing, connectivity, readiness, storage } = phone;

  // As on a phone, the app notices a changed setting when it is resumed.
  const resumeAfter = applyChange => value => {
    applyChange(value);
    phone.lifecycle.setForeground(true);
  };

  return (
    <form onChange={onChange}>
      <header>
        <h1>Control panel</h1>
        <p>
          {import.meta.env.HAS_BACKEND
            ? 'Real API on PostgreSQL, with the local partner'
            : 'Fake API: PostgreSQL was not reachable'}
        </p>
      </header>
      <ClockGroup phone={phone} resumeAfter={resumeAfter} />
      <Group title="Phone">
        <Checkbox
          label="Offline"
          isChecked={!connectivity.isOnline()}
          onChange={isOffline => connectivity.setOnline(!isOffline)}
        />
        <Select
          label="Storage"
          options={STORAGE_MODES}
          value={storage.getMode()}
          onChange={storage.setMode}
        />
        <Buttons
          actions={{ Restart: phone.restartApp, Reset: phone.resetPhone }}
        />
      </Group>
      <Group title="Replace everything with a sample">
        <Buttons
          actions={{
            'Two weeks': () => phone.loadSampleHistory({ size: 'twoWeeks' }),
            'Ten years': () => phone.loadSampleHistory({ size: 'tenYears' }),
          }}
        />
      </Group>
      <Group title="App store">
        <Checkbox
          label="Subscribed"
          isChecked={billing.isSubscribed()}
          onChange={resumeAfter(billing.setSubscribed)}
        />
        <Select
          label="Behaviour"
          options={STORE_MODES}
          value={billing.getStoreMode()}
          onChange={billing.setStoreMode}
        />
        <Buttons
          actions={{
            'Approve pending purchase': billing.approvePendingPurchase,
          }}
        />
      </Group>
      <Group title="Permissions">
        <Select
          label="Notifications"
          options={['ok', 'unrequested', 'failed']}
          value={readiness.getStatus('notifications')}
          onChange={resumeAfter(status =>
            readiness.setStatus('notifications', status),
          )}
        />
        {Object.entries(CHECK_LABELS).map(([id, label]) => (
          <Checkbox
            key={id}
            label={label}
            isChecked={readiness.getStatus(id) === 'ok'}
            onChange={resumeAfter(isOk =>
              readiness.setStatus(id, isOk ? 'ok' : 'failed'),
            )}
          />
        ))}
        <Checkbox
          label="iPhone silent switch"
          isChecked={readiness.getStatus('silentSwitch') === 'unknown'}
          onChange={resumeAfter(isShown =>
            readiness.setStatus('silentSwitch', isShown ? 'unknown' : 'ok'),
          )}
        />
      </Group>
      <SensorGroup phone={phone} resumeAfter={resumeAfter} />
    </form>
  );
}
