import type { PacketSource, WriteTarget } from './gatt';

/** Microchip's serial service, in several makers' computers. Its other characteristics are traps. */
export const SERVICE = '49535343-fe7d-4ae5-8fa9-9fafd205e455';

export const COMMANDS: WriteTarget = {
  service: SERVICE,
  uuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  withResponse: false,
};

export const REPLIES: PacketSource = {
  service: SERVICE,
  uuid: '49535343-1e4d-4bd9-ba61-23c647249616',
  mode: 'notify',
};
