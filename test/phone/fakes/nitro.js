import { version } from 'react-native-nitro-modules/package.json';

/** Fakes the native registry of Nitro modules, given each hybrid object by name. */
export function installFakeNitro(hybridObjects) {
  globalThis.NitroModulesProxy = {
    version,
    createHybridObject: name => hybridObjects[name],
  };
}
