import { Fault, isFault, toFault } from '@/models/fault';
import { asciiBytes, textOf } from '@/wire/bytes';
import { Lockstep } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import { REPLY_FAULTS } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { COMMANDS, QUIET_MS, REPLIES, REPLY_TIMEOUT_MS } from './gatt';
import { receiveFile } from './xmodem';

const TRIES = 3;
const MOST_CHARACTERS = 4096;
const WORDS = ['version', 'battery', 'utc', 'dllist', 'dlget'] as const;

type Word = (typeof WORDS)[number];

/** Lines of text. A reply repeats its command's word, and a long one follows as a transfer. */
export class Channel {
  private readonly wire: Wire;
  private readonly replies: PacketQueue;
  private readonly lockstep: Lockstep;

  private constructor(wire: Wire, replies: PacketQueue) {
    this.wire = wire;
    this.replies = replies;
    this.lockstep = new Lockstep({ tries: TRIES, settle: () => replies.waitForQuiet(QUIET_MS) });
  }

  static async open(wire: Wire): Promise<Channel> {
    return new Channel(wire, await wire.listen(wire.pickService({ ...REPLIES, COMMANDS })));
  }

  /**
   * Gives what the pattern matches of the text after "ok". Any other result is a refusal.
   * `numbers` is called just before each try.
   */
  ask(word: Word, pattern: RegExp, numbers: () => number[] = () => []): Promise<string> {
    const attempt = async (): Promise<string> => {
      const result = await this.exchange(word, numbers());
      if (!result.startsWith('ok')) throw refusalOf(word);
      const match = pattern.exec(result.slice(2).trim());
      if (!match) throw new Fault('bad-reply', `The reply to "${word}" has an unknown form`);
      return match[0];
    };
    const barrier = word === 'version' ? undefined : () => this.readFirmware();
    return this.lockstep.run(attempt, { kind: WORDS.indexOf(word), barrier });
  }

  readFirmware(): Promise<string> {
    return this.ask('version', /^\d+\.\d+\S*/);
  }

  /**
   * No command may be sent during a transfer, and only a new link is known to end one. So a transfer
   * that cannot be finished, or may have begun unseen, ends the link.
   */
  async fetch(
    word: Word,
    numbers: number[],
    onBytes?: (count: number) => void,
  ): Promise<Uint8Array> {
    try {
      return await this.lockstep.once(async () => {
        if (!(await this.exchange(word, numbers)).startsWith('xmr')) throw refusalOf(word);
        return receiveFile(this.wire, this.replies, onBytes);
      });
    } catch (error) {
      if (!isFault(error, ...REPLY_FAULTS)) throw error;
      throw new Fault('link-lost', `A transfer broke off: ${toFault(error).message}`);
    }
  }

  /** Gives the rest of the line that answers this word, however it is cut into packets. */
  private async exchange(word: Word, numbers: number[]): Promise<string> {
    const line = [word, ...numbers].join(' ');
    this.replies.discard();
    await this.wire.send(COMMANDS, line, asciiBytes(`${line}\n`));
    const reply = new RegExp(`${word}>(.*)[\\r\\n]`);
    for (let text = ''; text.length <= MOST_CHARACTERS;) {
      text += textOf(await this.replies.next(REPLY_TIMEOUT_MS));
      const result = text.endsWith('\n') && reply.exec(text);
      if (result) return result[1];
    }
    throw new Fault('bad-reply', `The computer does not answer "${word}"`);
  }
}

function refusalOf(word: Word): Fault {
  return new Fault('refused', `The computer refuses "${word}"`);
}
