import type { Fault } from '@/models/fault';

import type { Cancel } from './timer';

/** Whole UUIDs in lower case. Look-alike services abound, so nothing is chosen by its properties. */
export interface Characteristic {
  service: string;
  uuid: string;
}

export interface WriteTarget extends Characteristic {
  withResponse: boolean;
}

export interface PacketSource extends Characteristic {
  mode: 'notify' | 'indicate';
}

export type Property = 'read' | 'write' | 'write-without-response' | 'notify' | 'indicate';

/** Service, then characteristic. */
export type GattTable = Record<string, Record<string, Property[]>>;

/** One open connection. Its calls reject with a `Fault`. */
export interface Gatt {
  /** As granted. A packet holds three bytes fewer. */
  readonly mtu: number;
  readonly services: GattTable;
  /** Resolves once the subscription should be live. `onPacket` must only queue. */
  subscribe(source: PacketSource, onPacket: (packet: Uint8Array) => void): Promise<void>;
  /** Several packets are queued in one tick, with nothing between them. */
  write(target: WriteTarget, packets: readonly Uint8Array[]): Promise<void>;
  read(characteristic: Characteristic): Promise<Uint8Array>;
  /** Ends every subscription too. It never rejects, and can be called again. */
  disconnect(): Promise<void>;
}

export interface ConnectOptions {
  /** On Android. Elsewhere the system decides. */
  requestLargeMtu: boolean;
  refreshServices: boolean;
  /** Called once if the link falls after connecting, but not for our own `disconnect`. */
  onLost: (fault: Fault) => void;
  signal?: AbortSignal;
}

export interface Advertisement {
  bleId: string;
  /** From this packet. */
  localName: string | null;
  /** The system's memory of the name, which can be another computer's. */
  cachedName: string | null;
  rssi: number | null;
  /** Those that this packet names, which are seldom all that the device has. */
  services?: readonly string[];
}

export type RadioState = 'ready' | 'bluetooth-off' | 'permission-denied' | 'bluetooth-unsupported';

export interface PermissionOptions {
  /** For all that no tap began. On Android a request raises the events that would repeat it. */
  onlyChecks?: boolean;
}

/** The phone's Bluetooth. */
export interface Radio {
  /** Where the system ignores an app that starts more scans than so many in that time. */
  readonly scanLimit?: { starts: number; withinMs: number };
  /** Waits until the state is known. It asks for permission if need be, unless `onlyChecks`. */
  prepare(options?: PermissionOptions): Promise<RadioState>;
  onStateChange(listener: (state: RadioState) => void): Cancel;
  /** Unfiltered, with repeats. Only one scan runs at a time. */
  scan(onAdvertisement: (seen: Advertisement) => void, onFault: (fault: Fault) => void): Cancel;
  /** Devices that the system already holds, which do not advertise. */
  connectedDevices(services: readonly string[]): Promise<Advertisement[]>;
  /** Connects and discovers the services, once. On failure it leaves nothing open. */
  connect(bleId: string, options: ConnectOptions): Promise<Gatt>;
}
