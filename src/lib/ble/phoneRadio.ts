import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import type { Radio } from '@/wire/gatt';
import { systemTimer } from '@/wire/timer';

import { BleRadio } from './bleRadio';

const ANDROID_12 = 31;
const ANDROID_SCAN_LIMIT = { starts: 5, withinMs: 31_000 };

function neededPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

export function createPhoneRadio(): Radio {
  const needed = neededPermissions();
  let manager: BleManager | undefined;
  return new BleRadio({
    manager: () => (manager ??= new BleManager()),
    timer: systemTimer,
    scanLimit: Platform.OS === 'android' ? ANDROID_SCAN_LIMIT : undefined,
    permission: {
      async isGranted() {
        const answers = await Promise.all(needed.map((name) => PermissionsAndroid.check(name)));
        return answers.every(Boolean);
      },
      async request() {
        const answers = await PermissionsAndroid.requestMultiple(needed);
        return needed.every((name) => answers[name] === PermissionsAndroid.RESULTS.GRANTED);
      },
    },
  });
}
