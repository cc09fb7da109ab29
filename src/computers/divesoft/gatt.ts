import type { PacketSource, WriteTarget } from '@/wire/gatt';

export interface SerialPort {
  service: string;
  commands: WriteTarget;
  replies: PacketSource;
}

const standard = (number: string): string => `0000${number}-0000-1000-8000-00805f9b34fb`;
const nordic = (number: string): string => `6e40${number}-b5a3-f393-e0a9-e50e24dcca9e`;

export const MAKERS_SERVICE = standard('fcef');

function serialPort(service: string, uuidOf: (number: string) => string): SerialPort {
  return {
    service,
    commands: { service, uuid: uuidOf('0002'), withResponse: false },
    replies: { service, uuid: uuidOf('0003'), mode: 'notify' },
  };
}

/** Each generation of the firmware has one of these. */
export const SERIAL_PORTS: readonly SerialPort[] = [
  serialPort(MAKERS_SERVICE, nordic),
  serialPort(MAKERS_SERVICE, standard),
  serialPort(nordic('0001'), nordic),
];
