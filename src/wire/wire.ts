import type { Characteristic, Gatt, PacketSource, Property, WriteTarget } from './gatt';
import { asListenable, asWritable, pickLayout, placed, propertiesOf, type Layout } from './layout';
import { PacketQueue } from './packetQueue';
import { whileTimersRun } from './stoppedTimers';
import type { Timer } from './timer';
import type { Trace } from './trace';
import type { Waits } from './waits';

/** Until the computer has first answered, the system may be showing its pairing dialog. */
export const PAIRING_TIMEOUT_MS = 60_000;
const OPERATION_TIMEOUT_MS = 30_000;

/**
 * A driver's view of one connection. Every call is traced and bounded in time, and rejects at once
 * on Cancel or a lost link, so a driver never has to check for either.
 */
export class Wire {
  readonly timer: Timer;
  private readonly gatt: Gatt;
  private readonly waits: Waits;
  private readonly trace: Trace;
  private operationTimeoutMs = PAIRING_TIMEOUT_MS;

  constructor(gatt: Gatt, waits: Waits, timer: Timer, trace: Trace) {
    this.gatt = gatt;
    this.waits = waits;
    this.timer = timer;
    this.trace = trace;
  }

  get mtu(): number {
    return this.gatt.mtu;
  }

  /** The layout that the computer has. If it is under another service, every call follows it. */
  pickService<Choice extends Layout>(...choices: Choice[]): Choice {
    return pickLayout(this.gatt.services, choices);
  }

  /** What the computer allows on a characteristic: nothing if it has no such one. */
  properties(characteristic: Characteristic): readonly Property[] {
    return propertiesOf(this.gatt.services, characteristic);
  }

  /** `onPacket` runs as each packet arrives, for flow control. It must be quick. */
  async listen(source: PacketSource, onPacket?: () => void): Promise<PacketQueue> {
    const queue = new PacketQueue(this.waits);
    this.note(`subscribe ${source.uuid}`);
    await this.operate(() =>
      this.gatt.subscribe(asListenable(this.gatt.services, source), (packet) => {
        this.noteReceived(packet);
        queue.push(packet);
        onPacket?.();
      }),
    );
    return queue;
  }

  /** The label goes into the connection log: name the command, never its secret arguments. */
  send(target: WriteTarget, label: string, ...packets: Uint8Array[]): Promise<void> {
    return this.operate(() => {
      this.note(`> ${label} (${packets.map((packet) => packet.length).join(' + ')} bytes)`);
      return this.gatt.write(asWritable(this.gatt.services, target), packets);
    });
  }

  async read(characteristic: Characteristic): Promise<Uint8Array> {
    const value = await this.operate(() =>
      this.gatt.read(placed(this.gatt.services, characteristic)),
    );
    this.noteReceived(value);
    return value;
  }

  pause(ms: number): Promise<void> {
    return this.waits.within(null, () => this.timer.pause(ms));
  }

  /** A pause that only spares the radio, as between polls. A locked Android phone goes without. */
  rest(ms: number): Promise<void> {
    return this.waits.within(null, () => whileTimersRun(() => this.timer.pause(ms)));
  }

  /** Waits for something else on the same terms. With a null time-out no timer runs. */
  within<Result>(timeoutMs: number | null, start: () => Promise<Result>): Promise<Result> {
    return this.waits.within(timeoutMs, start);
  }

  note(text: string): void {
    this.trace.note(text);
  }

  private operate<Result>(start: () => Promise<Result>): Promise<Result> {
    return this.waits.within(this.operationTimeoutMs, start);
  }

  private noteReceived(bytes: Uint8Array): void {
    this.operationTimeoutMs = OPERATION_TIMEOUT_MS;
    this.note(`< ${bytes.length} bytes`);
  }
}
