import { Fault, isFault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, sameBytes } from '@/wire/bytes';

import { alignDown, BlockMemory } from '../atom/blockMemory';
import { slotsBackFrom } from '../atom/logbook';
import { atomIdentity, requireModel, splitName, type AtomName } from '../atom/models';
import { walkLogbook } from '../atom/ringWalk';
import type { DiveVisitor } from '../diveVisitor';
import type { Driver, DriverContext } from '../family';
import { Channel } from './channel';
import { locateProfile, type ReadCommand } from './memories';
import { announcedModel, FAMILY, MODELS, type Model } from './models';
import { readStart } from './parser';
import { leave, readVersion, Session } from './session';

// The model number, high byte first, and then the serial in BCD.
const NAMEPLATE = { at: 8, size: 5 };
// The addresses of the oldest and the newest index entry, and then two in the profile ring.
const POINTERS = { at: 0x44, size: 8 };

/** Nothing is sent while the link is idle: no client is known to use the keep-alive command. */
export async function openDriver(context: DriverContext): Promise<Driver> {
  const name = splitName(context.advertisedName);
  if (!name) throw new Fault('unsupported-model', 'The name holds no serial to unlock with');
  const channel = await Channel.open(context.wire);
  const version = await readVersion(channel).catch((error: unknown) => {
    const { mayConnectMute } = requireModel(MODELS, name.modelNumber, 'unsupported-model');
    if (!mayConnectMute || !isFault(error, 'no-answer')) throw error;
    throw new Fault('connect-failed', 'The connection stays mute');
  });
  try {
    return await identify(context, channel, version, name);
  } catch (error) {
    if (!isFault(error, 'cancelled', 'link-lost')) await leave(channel);
    throw error;
  }
}

async function identify(
  { wire }: DriverContext,
  channel: Channel,
  version: string,
  name: AtomName,
): Promise<Driver> {
  const announced = announcedModel(version, name.modelNumber);
  const { memory } = announced;
  const session = new Session(channel, wire.timer, announced, name.serial);
  await session.unlock();

  const readNameplate = (from: BlockMemory): Promise<Uint8Array> =>
    from.read(NAMEPLATE.at, NAMEPLATE.size);
  // The first walk inherits this block, which on most models holds the pointers too.
  let main = blocksOf(session, memory.mainRead);
  const nameplate = new ByteReader(await readNameplate(main), 'reply');
  const model = requireModel(MODELS, nameplate.u16be(0), 'unsupported-model');
  if (model.memory.entrySize !== memory.entrySize) {
    throw new Fault('unsupported-model', 'The version and the model number disagree');
  }
  const identity = atomIdentity(
    FAMILY,
    model,
    bytesToHex(nameplate.slice(2)),
    version.slice(9, 11),
  );

  return {
    identity: () => identity,

    async isSameComputer() {
      main = blocksOf(session, memory.mainRead);
      return sameBytes(await readNameplate(main), nameplate.bytes);
    },

    walk(visitor) {
      const inherited = main;
      main = blocksOf(session, memory.mainRead);
      return walk(session, { memory, layout: model.layout }, inherited, visitor);
    },

    goodbye: () => leave(channel),
  };
}

function blocksOf(session: Session, command: ReadCommand): BlockMemory {
  return new BlockMemory({
    blockFor: (address) => alignDown(address, command.size),
    fetch: (address) => session.read(command, address),
  });
}

async function walk(
  session: Session,
  { memory, layout }: Pick<Model, 'memory' | 'layout'>,
  main: BlockMemory,
  visitor: DiveVisitor,
): Promise<void> {
  const pointers = new ByteReader(await main.read(POINTERS.at, POINTERS.size), 'reply');
  await walkLogbook(
    {
      rings: memory,
      slots: slotsBackFrom(memory, pointers.u16le(0), pointers.u16le(2) + memory.entrySize),
      pointers: pointers.bytes,
      indexMemory: main,
      profileMemory: memory.flashRead ? blocksOf(session, memory.flashRead) : main,
      startTime: (entry) => readStart(entry, layout).startTime,
      locate: (entry) => locateProfile(memory, entry),
    },
    visitor,
  );
}
