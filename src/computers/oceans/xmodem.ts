import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { joinBytes, textOf } from '@/wire/bytes';
import { crc16Xmodem } from '@/wire/checksums';
import { MAX_TRANSFER_BYTES, type PacketQueue } from '@/wire/packetQueue';
import { nullOn, retry } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { COMMANDS, QUIET_MS, REPLY_TIMEOUT_MS, SIGNALS } from './gatt';

const SIGNAL = { begin: 0x43, good: 0x06, again: 0x15 };
const BLOCK_START = 0x01;
const FILE_END = 0x04;
/** From the byte after its start. */
const BLOCK = { number: 0, complement: 1, text: 2, textSize: 512, checksum: 514, size: 516 };
const TRIES = 3;

interface Block {
  number: number;
  text: Uint8Array;
}

/** XMODEM with blocks of 512 bytes. The last is filled up with line feeds, which are left in. */
export function receiveFile(
  wire: Wire,
  replies: PacketQueue,
  onBytes?: (count: number) => void,
): Promise<Uint8Array> {
  return new Receiver(wire, replies).receive(onBytes);
}

class Receiver {
  private readonly wire: Wire;
  private readonly replies: PacketQueue;
  private readonly texts: Uint8Array[] = [];
  private hasBegun = false;

  constructor(wire: Wire, replies: PacketQueue) {
    this.wire = wire;
    this.replies = replies;
  }

  async receive(onBytes?: (count: number) => void): Promise<Uint8Array> {
    await this.signal('begin');
    const recover = async (): Promise<void> => {
      // Silence does not tell a lost "begin" from a lost block, and each cure is wrong for the other.
      if (!this.hasBegun) throw new Fault('no-answer', 'The transfer does not begin');
      await this.replies.waitForQuiet(QUIET_MS);
      await this.signal('again');
    };
    const next = (): Promise<Uint8Array | null> =>
      retry({ tries: TRIES, recover }, (failedTries) => this.nextText(failedTries > 0));
    for (let text; (text = await next());) {
      const count = this.texts.push(text) * BLOCK.textSize;
      if (count > MAX_TRANSFER_BYTES) throw new Fault('bad-reply', 'The transfer has no end');
      onBytes?.(count);
      await this.signal('good');
    }
    // Nothing answers this one, so only the link's own receipt shows that commands are safe again.
    await this.wire.send(COMMANDS, 'end', Uint8Array.of(SIGNAL.good));
    return joinBytes(this.texts);
  }

  /** Null at the end of the file. */
  private async nextText(isRepeat: boolean): Promise<Uint8Array | null> {
    const last = this.texts.length % 256;
    let block = await this.nextBlock();
    if (block?.number === last && this.texts.length > 0) {
      // Either our "good" was lost, or a block was asked for twice and the next is on its way.
      const next = await nullOn(
        ['no-answer'],
        this.nextBlock().then((found) => ({ found })),
      );
      if (!next) await this.signal('good');
      block = next ? next.found : await this.nextBlock();
    }
    if (block && block.number !== (last + 1) % 256) {
      throw new Fault('bad-reply', 'A block is out of turn');
    }
    // The end mark has no checksum, and a stray byte that passed for it would hide dives.
    if (!block && !isRepeat && !textOf(joinBytes(this.texts.slice(-2))).includes('endlog')) {
      throw new Fault('bad-reply', 'The transfer ends before its last line');
    }
    return block?.text ?? null;
  }

  private async nextBlock(): Promise<Block | null> {
    const [start] = await this.replies.bytes(1, REPLY_TIMEOUT_MS);
    this.hasBegun = true;
    if (start === FILE_END) return null;
    if (start !== BLOCK_START) throw new Fault('bad-reply', 'A block does not start as it should');
    const block = new ByteReader(await this.replies.bytes(BLOCK.size, REPLY_TIMEOUT_MS), 'reply');
    const number = block.u8(BLOCK.number);
    const text = block.slice(BLOCK.text, BLOCK.textSize);
    if (
      number + block.u8(BLOCK.complement) !== 0xff ||
      crc16Xmodem(text) !== block.u16be(BLOCK.checksum)
    ) {
      throw new Fault('bad-reply', 'A block fails its checksum');
    }
    return { number, text };
  }

  private signal(name: keyof typeof SIGNAL): Promise<void> {
    this.replies.discard();
    return this.wire.send(SIGNALS, name, Uint8Array.of(SIGNAL[name]));
  }
}
