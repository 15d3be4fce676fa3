import { SCENE_IDS } from '../standIns/camera.js';
import { Buttons, Checkbox, Group, Select } from './fields.jsx';

function DeviceControls({ name, device, resumeAfter }) {
  const setPermission = resumeAfter(device.setPermission);
  return (
    <>
      <Checkbox
        label={`Break the ${name}`}
        isChecked={device.isBroken()}
        onChange={device.setBroken}
      />
      <Buttons
        actions={{
          [`Grant ${name}`]: () => setPermission('granted'),
          [`Deny ${name}`]: () => setPermission('denied'),
        }}
      />
    </>
  );
}

export default function SensorGroup({
  phone: { camera, motion },
  resumeAfter,
}) {
  return (
    <>
      <Group title="Camera">
        <Select
          label="Picture"
          options={SCENE_IDS}
          value={camera.getScene()}
          onChange={camera.setScene}
        />
        <DeviceControls
          name="camera"
          device={camera}
          resumeAfter={resumeAfter}
        />
      </Group>
      <Group title="Motion">
        <Buttons
          actions={{
            'Walk 20 steps': () => motion.simulateWalk(20),
            Shake: motion.simulateShake,
          }}
        />
        <DeviceControls
          name="sensor"
          device={motion}
          resumeAfter={resumeAfter}
        />
      </Group>
    </>
  );
}
