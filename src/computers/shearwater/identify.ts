import type { Identity } from '@/models/device';
import { Fault } from '@/models/fault';
import { hex } from '@/wire/bytes';
import { nullOn } from '@/wire/retry';
import { PAIRING_TIMEOUT_MS } from '@/wire/wire';

import type { DriverContext } from '../family';
import { identityOf } from '../identity';
import { REPLY_TIMEOUT_MS, type Channel } from './channel';
import { BRAND, FAMILY, modelByName, MODELS } from './models';

const SERIAL = 0x8010;
const FIRMWARE = 0x8011;
const LOG_FORMAT = 0x8021;
const HARDWARE = 0x8050;
const MODEL = 0x8060;

const NATIVE_BASE = 0x80000000;
const LEGACY_BASE = 0xc0000000;
const OFFERS_OF_LEGACY = [LEGACY_BASE, 0x90000000, 0xdd000000];

/** In the order in which libdivecomputer asks. */
export async function identify(channel: Channel, context: DriverContext): Promise<Identity> {
  const { advertisedName, remembered } = context;
  // The Perdix 3 bonds, and its first request waits on the system's dialog.
  const tries = channel.framing.isWide ? PAIRING_TIMEOUT_MS / REPLY_TIMEOUT_MS : undefined;
  const serial = await readSerial(channel, tries);
  const firmware = await readFirmware(channel);
  const modelNumber = await readModelNumber(channel, advertisedName);
  // The key holds the model, which newer firmware may state where older left it to a guess.
  const known = remembered.find((identity) => identity.serial === serial);
  if (known) return { ...known, firmware };
  return identityOf({
    family: FAMILY,
    modelNumber,
    brand: BRAND,
    model: MODELS.find((model) => model.number === modelNumber)?.product ?? advertisedName,
    serial,
    firmware,
    supportsClockSet: true,
  });
}

export async function readSerial(channel: Channel, tries?: number): Promise<string> {
  const serial = (await channel.read(SERIAL, { tries })).ascii(0).toUpperCase();
  if (!/^[0-9A-F]{8}$/.test(serial)) throw new Fault('bad-reply', 'The serial is not 8 hex digits');
  return serial;
}

async function readFirmware(channel: Channel): Promise<string | null> {
  const reply = await nullOn(['refused'], channel.read(FIRMWARE));
  const version = /^.(\d+)/.exec(reply?.ascii(0) ?? '');
  return version ? `v${version[1]}` : null;
}

async function readModelNumber(channel: Channel, advertisedName: string): Promise<number> {
  const reply = await nullOn(['refused'], channel.read(MODEL));
  if (reply) return reply.u8(0);
  const code = (await nullOn(['refused'], channel.read(HARDWARE)))?.u16be(0) ?? -1;
  const model =
    MODELS.find(({ hardware }) => hardware.includes(code)) ?? modelByName(advertisedName);
  if (!model) throw new Fault('unsupported-model', 'The computer does not say what it is');
  return model.number;
}

export async function readBaseAddress(channel: Channel): Promise<number> {
  const offer = (await channel.read(LOG_FORMAT)).u32be(1);
  if (offer === NATIVE_BASE) return offer;
  if (OFFERS_OF_LEGACY.includes(offer)) return LEGACY_BASE;
  throw new Fault('unsupported-model', `The log format ${hex(offer)} is unknown`);
}
