import type { Characteristic, PacketSource, WriteTarget } from '@/wire/gatt';

/** The interface also offers Nordic's UART, which differs in four digits and gives no dives. */
export const SERVICE = '6e400001-b5a3-f393-e0a9-e50e24dc10b8';

function characteristic(digit: number): Characteristic {
  return { service: SERVICE, uuid: `6e40000${digit}${SERVICE.slice(8)}` };
}

export const COMMANDS: WriteTarget = { ...characteristic(1), withResponse: false };
export const REPLIES: PacketSource = { ...characteristic(2), mode: 'notify' };
export const SERIAL_AND_MODEL = characteristic(3);
export const FIRMWARE = characteristic(4);
/** Nobody knows its meaning, but it is part of the stored record. */
export const NAMEPLATE_TAIL = characteristic(5);
