import { randomFillSync } from 'node:crypto';

import { afterEach, jest } from '@jest/globals';

import { StandInRadio } from '@/standin/standInRadio';

import { version } from '../../../package.json';
import { parserVersion } from '../../../src/config/parserVersion.json';
import { FakeManager } from '../../lib/ble/fakeManager';
import { expoSqlite } from '../../support/expoSqlite';
import { createDiver } from './diver';
import { nativeBle } from './nativeBle';
import { System } from './system';

export const PLATFORM = process.env.EXPO_OS;
export const IS_ANDROID = PLATFORM === 'android';
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const load = (name) => jest.requireActual<any>(name);
// It is loaded anew inside each test, where it could not add its own hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
// With a cold cache, a file's first test compiles all of React Native.
jest.setTimeout(600_000);
let cleanUp = null;

afterEach(() => {
  cleanUp?.();
  cleanUp = null;
  jest.restoreAllMocks();
});

/**
 * A fresh install of a release build, with the stand-ins behind the phone's Bluetooth. Everything
 * but the native modules is the real thing.
 */
export async function launchPhone(computers = [], options: any = {}) {
  const { apiLevel = 34, hasStandIn = false, prepare = () => {} } = options;
  jest.resetModules();
  const emit = (name, body) => load('react-native').DeviceEventEmitter.emit(name, body);
  const system = new System(PLATFORM, emit);
  const radio = new StandInRadio(system.timer);
  const phone: any = {
    system,
    radio,
    presences: computers.map((computer) => radio.place(computer)),
    manager: new FakeManager(PLATFORM, radio),
    hasMadeManager: false,
    /** What has reached the share sheet. */
    shared: [],
    wakeLocks: new Set(),
    onSql: (_source) => {},
  };
  prepare(phone);

  mockLibraries(phone, hasStandIn);
  Object.assign(
    jest.requireMock<any>('react-native/Libraries/BatchedBridge/NativeModules').default,
    {
      ...system.nativeModules(),
      BlePlx: nativeBle(phone.manager, emit, () => (phone.hasMadeManager = true)),
    },
  );
  const native = load('react-native');
  if (IS_ANDROID) jest.spyOn(native.Platform, 'Version', 'get').mockReturnValue(apiLevel);

  const library = load('expo-router/testing-library');
  // Their stock mocks are React Native's own buttons, which pass on more than these do.
  for (const name of ['Pressable', 'GestureButtons']) {
    jest.dontMock(`react-native-gesture-handler/lib/commonjs/components/${name}`);
  }
  const app = library.renderRouter('app');
  system.start();
  cleanUp = () => {
    library.cleanup();
    jest.clearAllTimers();
  };
  Object.assign(phone, { native, path: app.getPathname }, createDiver(library, system, emit));
  phone.lastInsets = () =>
    jest.requireMock<any>('react-native-safe-area-context').useSafeAreaInsets.mock.results.at(-1)
      .value;
  await phone.sees('No dives yet');
  return phone;
}

function mockLibraries(phone, hasStandIn) {
  const mock = (name, exports) => jest.doMock(name, () => exports);
  jest.dontMock('react-native/Libraries/AppState/AppState');
  jest.doMock('react-native-worklets', () => load('react-native-worklets/src/mock'));
  jest.doMock('react-native-safe-area-context', () => {
    const stock = load('react-native-safe-area-context/jest/mock').default;
    const initialMetrics = { ...stock.initialWindowMetrics, insets: INSETS };
    const SafeAreaProvider = ({ children }) => stock.SafeAreaProvider({ children, initialMetrics });
    return { ...stock, SafeAreaProvider };
  });
  if (hasStandIn) jest.dontMock('@/screens/shell/standIn');
  else mock('@/screens/shell/standIn', { standIn: null });
  mock('@/lib/build', { build: { name: 'Dive Computer Export', version, parserVersion } });
  mock('expo-crypto', { getRandomValues: randomFillSync });
  mock('expo-font', { useFonts: () => [true, null] });
  mock('expo-sqlite', expoSqlite({ onExecute: (source) => phone.onSql(source) }));
  mock('expo-keep-awake', {
    activateKeepAwakeAsync: async (tag) => phone.wakeLocks.add(tag),
    deactivateKeepAwake: async (tag) => phone.wakeLocks.delete(tag),
  });
  mock('expo-sharing', {
    async shareAsync(uri, { mimeType, UTI }) {
      const file = new (load('expo-file-system').File)(uri);
      phone.shared.push({ name: file.name, mimeType, uti: UTI, text: await file.text() });
    },
  });
}
