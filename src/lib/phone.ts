import { Platform } from 'react-native';

export const phone = {
  description: `${Platform.OS} ${Platform.Version}`,
  /** Up to Android 11, a scan finds nothing while Location is off. */
  scansNeedLocation: Platform.OS === 'android' && Platform.Version <= 30,
  hasSystemSettings: Platform.OS !== 'web',
};
