import Constants from 'expo-constants';
import type { ExpoConfig } from 'expo/config';
import { Platform } from 'react-native';

const config = Constants.expoConfig as Required<ExpoConfig>;

export const build = {
  name: config.name,
  version: config.version,
  parserVersion: config.extra.parserVersion as number,
};

export const phone = {
  description: `${Platform.OS} ${Platform.Version}`,
  /** Up to Android 11, a scan finds nothing while Location is off. */
  scansNeedLocation: Platform.OS === 'android' && Platform.Version <= 30,
  hasSystemSettings: Platform.OS !== 'web',
};
