import { Fault, isFault } from '@/models/fault';
import { littleEndian } from '@/wire/bytes';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';
import { REPLY_FAULTS, nullOn, retry } from '@/wire/retry';

import { TRIES, type Channel } from './channel';
import { acceptedBody, NO, YES, type Command, type Reply } from './frames';
import { readStatus } from './status';

const CONFIRM: Command = { code: YES, label: 'confirm' };
const ASK_AGAIN: Command = { code: NO, label: 'again' };
const NO_SUCH_FILE = 5;
// A full block is one frame of 205 bytes.
const BLOCK_MTU = 208;
const LAST_BLOCK_FLAG = 0x8000;
const BLOCK_NUMBER_MASK = 0x7fff;
/** Of the request for one block. */
const MOST_REPEATS = 3;
/** Of the previous block, while the next is awaited. */
const MOST_COPIES = 8;
const MOST_EMPTY_BLOCKS = 16;

interface FileRequest {
  open: Command;
  argument: number[];
  start: Command;
  report?(fraction: number): void;
}

interface Block {
  number: number;
  isLast: boolean;
  data: Uint8Array;
}

export async function readIndexFile(channel: Channel): Promise<Uint8Array> {
  const index = await readFile(channel, {
    open: { code: 0x04, label: 'open index' },
    argument: [],
    start: { code: 0x08, label: 'send index' },
  });
  return index ?? new Uint8Array();
}

export async function readDiveFile(
  channel: Channel,
  fileId: number,
  report: (fraction: number) => void,
): Promise<Uint8Array> {
  const request = {
    open: { code: 0x05, label: `open dive ${fileId}` },
    argument: littleEndian(fileId, 2),
    start: { code: 0x09, label: 'send dive' },
    report,
  };
  // Smart Download never asks again for a dive that counts as gone, so ask twice.
  const record = (await readFile(channel, request)) ?? (await readFile(channel, request));
  if (!record) throw new Fault('dive-gone', `The computer no longer has file ${fileId}`);
  return record;
}

/** Null if there is no such file. */
function readFile(channel: Channel, request: FileRequest): Promise<Uint8Array | null> {
  const attempt = async (): Promise<Uint8Array | null> => {
    const reply = await channel.ask(request.open, request.argument);
    if ('refusal' in reply && reply.refusal === NO_SUCH_FILE) return null;
    return readBlocks(channel, request, announcedSize(request.open, reply));
  };
  // No reply names its file, so a late one for another dive could pass for this one's.
  const barrier = (): Promise<unknown> => readStatus(channel);
  return channel.needingMtu(BLOCK_MTU, channel.persist(request.open, attempt, { barrier }));
}

function announcedSize(open: Command, reply: Reply): number {
  const body = acceptedBody(open, reply);
  if (body.length !== 4) throw new Fault('bad-reply', `A file's size has ${body.length} bytes`);
  const size = body.u32le(0);
  if (size > MAX_TRANSFER_BYTES) {
    throw new Fault('bad-reply', `A file of ${size} bytes is too long`);
  }
  return size;
}

async function readBlocks(
  channel: Channel,
  { start, report }: FileRequest,
  size: number,
): Promise<Uint8Array> {
  const file = new Uint8Array(size);
  let received = 0;
  let emptyBlocks = 0;
  let previous: number | null = null;
  for (;;) {
    const { number, isLast, data }: Block = await nextBlock(channel, start, previous);
    // The computer waits for this even if the file is no good to us. Nothing answers it.
    if (isLast) await retry({ tries: TRIES }, () => channel.send(CONFIRM));
    if (number !== (((previous ?? 0) + 1) & BLOCK_NUMBER_MASK)) {
      throw new Fault('bad-reply', `Block ${number} is out of turn`);
    }
    const end = received + data.length;
    emptyBlocks = data.length === 0 ? emptyBlocks + 1 : 0;
    if (isLast ? end !== size : end > size || emptyBlocks > MOST_EMPTY_BLOCKS) {
      throw new Fault('bad-reply', `Block ${number} ends at byte ${end} of ${size}`);
    }
    file.set(data, received);
    if (isLast) return file;
    received = end;
    previous = number;
    report?.(received / size);
  }
}

/** Starts the file or confirms the previous block, and gives the first other block to arrive. */
async function nextBlock(
  channel: Channel,
  start: Command,
  previous: number | null,
): Promise<Block> {
  let prompt = previous === null ? start : CONFIRM;
  for (let repeats = 0; ; repeats++) {
    let copies = 0;
    try {
      // If a write fails, whatever comes next shows whether it arrived.
      await nullOn(['no-answer'], channel.send(prompt));
      // Each confirmation moves the computer on, so a copy of the previous block gets none.
      for (; copies < MOST_COPIES; copies++) {
        const block = toBlock(start, await channel.receive(start));
        if (block.number !== previous) return block;
      }
      throw new Fault('bad-reply', `Block ${previous} keeps coming`);
    } catch (error) {
      if (!isFault(error, ...REPLY_FAULTS) || repeats >= MOST_REPEATS) throw error;
      const wasConfirmationLost = copies > 0 && isFault(error, 'no-answer');
      prompt = wasConfirmationLost ? CONFIRM : ASK_AGAIN;
    }
  }
}

function toBlock(start: Command, reply: Reply): Block {
  if ('refusal' in reply) {
    throw new Fault('bad-reply', `"${start.label}" breaks off, reason ${reply.refusal}`);
  }
  const label = reply.body.u16le(0);
  return {
    number: label & BLOCK_NUMBER_MASK,
    isLast: (label & LAST_BLOCK_FLAG) !== 0,
    data: reply.body.slice(2),
  };
}
