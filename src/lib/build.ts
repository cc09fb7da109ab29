import Constants from 'expo-constants';
import type { ExpoConfig } from 'expo/config';

const config = Constants.expoConfig as Required<ExpoConfig>;

export const build = {
  name: config.name,
  version: config.version,
  parserVersion: config.extra.parserVersion as number,
};
