import { createMemoryPersistence } from '../../../dev/standIns/persistence.js';
import {
  createMemoryDatabase,
  createStorageStandIn,
} from '../../../dev/standIns/storage.js';
import { describeStorageContract } from '../../contracts/storage.js';
import { createFakePhone } from '../fakes/phone.js';

function setUpStorage() {
  const { storage, startProcess } = createFakePhone();
  const { getValues, setValues } = storage.nativeModule;
  startProcess();
  return {
    service: require('../../../src/services/storage.js').createStorage(),
    failReads: () => getValues.mockRejectedValue(new Error('SQLITE_IOERR')),
    failWrites: () => setValues.mockRejectedValue(new Error('SQLITE_FULL')),
    setValues,
  };
}

describeStorageContract('stand-in', () => {
  const service = createStorageStandIn({
    persistence: createMemoryPersistence(),
    database: createMemoryDatabase(),
  });
  return {
    service,
    failReads: () => service.setMode('unreadable'),
    failWrites: () => service.setMode('full'),
  };
});

describeStorageContract('async-storage', setUpStorage);

test('several values are written in one native call', async () => {
  const { service, setValues } = setUpStorage();

  await service.writeValues({ first: '1', second: '2' });

  expect(setValues).toHaveBeenCalledTimes(1);
});
