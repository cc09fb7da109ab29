import { Fault, isFault } from '@/models/fault';
import type { ByteReader } from '@/wire/byteReader';
import { asciiBytes, joinBytes, littleEndian } from '@/wire/bytes';
import { Lockstep } from '@/wire/lockstep';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';
import { nullOn, REPLY_FAULTS_OR_LINK_LOSS, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';

import type { ReportProgress } from '../diveVisitor';
import type { Channel, Command } from './channel';

const OPEN_FOLDER: Command = { code: 0x0810, label: 'open folder' };
const LIST_FOLDER: Command = { code: 0x0910, label: 'list' };
const CLOSE_FOLDER: Command = { code: 0x0a10, label: 'close folder' };
const OPEN_FILE: Command = { code: 0x0010, label: 'open file' };
const MEASURE_FILE: Command = { code: 0x0710, label: 'measure' };
const READ_FILE: Command = { code: 0x0110, label: 'read' };
const CLOSE_FILE: Command = { code: 0x0510, label: 'close file' };

const TRIES = 3;
const MOST_LIST_REPLIES = 10_000;
const LARGEST_READ = 1024;
// The reply only echoes it. It is no offset.
const TOKEN = 1234;
const LIST_REPLY = { isFinished: 4 };
const MEASURE_REPLY = { size: 4 };
const READ_REPLY = { token: 0, length: 4, bytes: 8 };

/**
 * The computer moves on as it answers, and no seek is known. So after any fault a file or a listing
 * starts again from its beginning: asking twice would silently skip a piece.
 */
export class FileServer {
  readonly lockstep: Lockstep;
  private readonly channel: Channel;
  /** The commands that close whatever may be open. */
  private readonly closesDue = new Set<Command>();

  constructor(channel: Channel) {
    this.channel = channel;
    this.lockstep = new Lockstep({ tries: TRIES, settle: () => this.getBackInStep() });
  }

  /** The replies, each with some of the folder's entries. */
  list(path: string): Promise<ByteReader[]> {
    return this.persist(async () => {
      await this.open(OPEN_FOLDER, path, CLOSE_FOLDER);
      const replies: ByteReader[] = [];
      do {
        if (replies.length >= MOST_LIST_REPLIES)
          throw new Fault('bad-reply', 'The listing has no end');
        replies.push(await this.channel.ask(LIST_FOLDER));
      } while (replies[replies.length - 1].u32le(LIST_REPLY.isFinished) === 0);
      await this.closeAfterSuccess(CLOSE_FOLDER);
      return replies;
    });
  }

  async read(path: string, report: ReportProgress): Promise<Uint8Array> {
    let isOpenRefused = false;
    let shortLength = -1;
    const attempt = async (): Promise<Uint8Array> => {
      await this.open(OPEN_FILE, path, CLOSE_FILE).catch((error: unknown) => {
        isOpenRefused = isFault(error, 'refused');
        throw error;
      });
      isOpenRefused = false;
      const size = (await this.channel.ask(MEASURE_FILE)).u32le(MEASURE_REPLY.size);
      if (size > MAX_TRANSFER_BYTES) throw new Fault('bad-reply', `A file has ${size} bytes`);
      const file = await this.readPieces(size, report);
      // A file that twice ends at the same byte is all that the computer has of it.
      if (file.length < size && file.length !== shortLength) {
        shortLength = file.length;
        throw new Fault('bad-reply', `A file ends at byte ${file.length} of ${size}`);
      }
      await this.closeAfterSuccess(CLOSE_FILE);
      return file;
    };
    try {
      return await this.persist(attempt);
    } catch (error) {
      if (!isOpenRefused || !isFault(error, 'refused')) throw error;
      throw new Fault('dive-gone', 'The computer will not open the file');
    }
  }

  /** No real refusal has been recorded, so one may as well mean that we are out of step. */
  private persist<Result>(attempt: () => Promise<Result>): Promise<Result> {
    const doubting = (): Promise<Result> =>
      attempt().catch((error: unknown) => {
        this.lockstep.doubt();
        throw error;
      });
    return this.lockstep.run(doubting, { on: REPLY_FAULTS_OR_REFUSAL });
  }

  private async readPieces(size: number, report: ReportProgress): Promise<Uint8Array> {
    const file = new Uint8Array(size);
    let length = 0;
    while (length < size) {
      const wanted = Math.min(LARGEST_READ, size - length);
      const argument = [...littleEndian(TOKEN, 4), ...littleEndian(wanted, 4)];
      const reply = await this.channel.ask(READ_FILE, argument);
      if (reply.u32le(READ_REPLY.token) !== TOKEN)
        throw new Fault('bad-reply', 'A read has another token');
      const piece = reply.slice(
        READ_REPLY.bytes,
        Math.min(reply.u32le(READ_REPLY.length), size - length),
      );
      if (piece.length === 0) break;
      file.set(piece, length);
      length += piece.length;
      report(length / size);
    }
    return file.subarray(0, length);
  }

  private async open(command: Command, path: string, close: Command): Promise<void> {
    this.closesDue.add(close);
    try {
      await this.channel.ask(command, joinBytes([[0, 0, 0, 0], asciiBytes(path), [0]]));
    } catch (error) {
      // An earlier connection may have left either open.
      if (isFault(error, 'refused')) this.closesDue.add(CLOSE_FILE).add(CLOSE_FOLDER);
      throw error;
    }
  }

  private async close(command: Command): Promise<void> {
    await nullOn(['refused'], this.channel.ask(command));
    this.closesDue.delete(command);
  }

  /** All has come by now. Whatever goes wrong here, the next request meets it. */
  private async closeAfterSuccess(command: Command): Promise<void> {
    await nullOn(REPLY_FAULTS_OR_LINK_LOSS, this.close(command));
    if (this.closesDue.size > 0) this.lockstep.doubt();
  }

  /** It is unknown whether a request that got no reply has been counted, so a new session starts. */
  private async getBackInStep(): Promise<void> {
    await this.channel.waitForQuiet();
    await this.channel.greet();
    for (const command of this.closesDue) await this.close(command);
  }
}
