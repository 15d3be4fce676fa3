import { NativeModules } from 'react-native';

/** The app's own native module, AlarmSupportModule.kt. Android only. */
export const { AlarmSupport } = NativeModules;
