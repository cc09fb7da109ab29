import type { BleManager, Device } from 'react-native-ble-plx';

import { Fault, isFault } from '@/models/fault';
import type {
  Advertisement,
  ConnectOptions,
  Gatt,
  PermissionOptions,
  Radio,
  RadioState,
} from '@/wire/gatt';
import { timeOut, type Cancel, type Timer } from '@/wire/timer';

import { RADIO_STATES, toBleFault } from './bleFaults';
import { BleGatt } from './bleGatt';

const LOW_LATENCY = 2;
// iOS stays at `Unknown` for as long as its permission prompt is up.
const STATE_TIMEOUT_MS = 60_000;

/** Android's run-time permissions. iOS asks by itself, and reports a refusal as a state. */
export interface Permission {
  isGranted(): Promise<boolean>;
  /** Shows the prompt, and gives whether the diver agreed. */
  request(): Promise<boolean>;
}

export interface BleRadioParts {
  /** Called only when Bluetooth is needed: creating the manager raises the iOS prompt. */
  manager(): BleManager;
  permission: Permission;
  scanLimit?: Radio['scanLimit'];
  timer: Timer;
}

function toAdvertisement({ id, localName, name, rssi, serviceUUIDs }: Device): Advertisement {
  return { bleId: id, localName, cachedName: name, rssi, services: serviceUUIDs ?? undefined };
}

/** The phone's Bluetooth, through react-native-ble-plx. */
export class BleRadio implements Radio {
  readonly scanLimit: Radio['scanLimit'];
  private readonly parts: BleRadioParts;
  private asking: Promise<boolean> | null = null;
  private stopScan: Cancel | null = null;
  private lastHungId: string | null = null;

  constructor(parts: BleRadioParts) {
    this.parts = parts;
    this.scanLimit = parts.scanLimit;
  }

  async prepare({ onlyChecks }: PermissionOptions = {}): Promise<RadioState> {
    // Android refuses a second request outright while the first one's prompt is up.
    if (!onlyChecks) this.asking ??= this.askPermission().finally(() => (this.asking = null));
    if (!(await (this.asking ?? this.parts.permission.isGranted()))) return 'permission-denied';
    return new Promise((resolve) => {
      const finish = (state: RadioState): void => {
        stopWatching();
        stopTimer();
        resolve(state);
      };
      const stopWatching = this.watchState(finish, true);
      const stopTimer = timeOut(this.parts.timer, STATE_TIMEOUT_MS, () => finish('bluetooth-off'));
    });
  }

  onStateChange(listener: (state: RadioState) => void): Cancel {
    return this.watchState(listener, false);
  }

  scan(onAdvertisement: (seen: Advertisement) => void, onFault: (fault: Fault) => void): Cancel {
    // The library remembers one listener only, and would leak the earlier one.
    this.stopScan?.();
    const manager = this.parts.manager();
    const stop = (): void => {
      if (this.stopScan !== stop) return;
      this.stopScan = null;
      manager.stopDeviceScan().catch(() => undefined);
    };
    const fail = (error: unknown): void => {
      if (this.stopScan !== stop) return;
      stop();
      onFault(toBleFault(error, 'scan-failed'));
    };
    this.stopScan = stop;
    manager
      .startDeviceScan(null, { scanMode: LOW_LATENCY, allowDuplicates: true }, (error, device) => {
        if (error) fail(error);
        else if (device) onAdvertisement(toAdvertisement(device));
      })
      .catch(fail);
    return stop;
  }

  /** It is only a hint, so a failure gives none and leaves the connect to name the cause. */
  connectedDevices(services: readonly string[]): Promise<Advertisement[]> {
    return this.parts
      .manager()
      .connectedDevices([...services])
      .then(
        (devices) => devices.map(toAdvertisement),
        () => [],
      );
  }

  /** One discovery that hangs is a computer still waking. Two in a row are a stale pairing. */
  async connect(bleId: string, options: ConnectOptions): Promise<Gatt> {
    const hungBefore = this.lastHungId === bleId;
    this.lastHungId = null;
    try {
      return await new BleGatt(this.parts.manager(), this.parts.timer, bleId).open(options);
    } catch (error) {
      if (!isFault(error, 'no-answer')) throw error;
      if (!hungBefore) this.lastHungId = bleId;
      throw new Fault(hungBefore ? 'stale-pairing' : 'connect-failed', 'Discovery hangs');
    }
  }

  private async askPermission(): Promise<boolean> {
    const { permission } = this.parts;
    return (await permission.isGranted()) || permission.request();
  }

  private watchState(listener: (state: RadioState) => void, startsWithCurrent: boolean): Cancel {
    const subscription = this.parts.manager().onStateChange((state) => {
      const radioState = RADIO_STATES[state];
      if (radioState) listener(radioState);
    }, startsWithCurrent);
    return () => subscription.remove();
  }
}
