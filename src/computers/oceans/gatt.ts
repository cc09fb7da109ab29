import type { PacketSource, WriteTarget } from '@/wire/gatt';

/** Nordic's UART, which many other devices have too. */
export const SERVICE = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';

export const COMMANDS: WriteTarget = {
  service: SERVICE,
  uuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  withResponse: true,
};
/** The single bytes of a transfer. */
export const SIGNALS: WriteTarget = { ...COMMANDS, withResponse: false };
export const REPLIES: PacketSource = {
  service: SERVICE,
  uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  mode: 'notify',
};

export const REPLY_TIMEOUT_MS = 5000;
export const QUIET_MS = 1000;
