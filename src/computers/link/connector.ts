import type { Address } from '@/models/device';
import { Fault, isFault, stopIfCancelled, toFault, type FaultKind } from '@/models/fault';
import { retry } from '@/wire/retry';
import { cancellable, Waits } from '@/wire/waits';

import { familyById, recognise, recogniseAs, type Recognition } from '../catalog';
import type { Target } from '../diveComputerLink';
import { Connection, type ConnectionParts } from './connection';
import { locate, type Whereabouts } from './locate';
import type { Scanner } from './scanner';

const PAUSES_MS = [1000, 2500];
const WORTH_RECONNECTING: FaultKind[] = ['connect-failed', 'service-missing', 'link-lost'];
// The next address would fare no better, and an earlier one's fault must not hide these.
const ENDS_THE_SEARCH: FaultKind[] = ['cancelled', 'bluetooth-off', 'permission-denied'];
const FAILURES_BEFORE_SMALL_MTU = 2;

/** Finds a computer and connects to it, with the retries that phones need. */
export class Connector {
  private readonly parts: ConnectionParts & { scanner: Scanner };
  /** By advertised name: links that fell before they had carried a dive. */
  private readonly failures = new Map<string, number>();

  constructor(parts: ConnectionParts & { scanner: Scanner }) {
    this.parts = parts;
  }

  async connect(target: Target, signal: AbortSignal | undefined): Promise<Connection> {
    const recognition = target.family
      ? recogniseAs(familyById(target.family), target.advertisedName)
      : recognise(target.advertisedName);
    if (!recognition?.isSupported) {
      throw new Fault('unsupported-model', `"${target.advertisedName}" is not supported`);
    }
    const state = await this.unlessCancelled(signal, () => this.parts.radio.prepare());
    if (state !== 'ready') throw new Fault(state, 'Bluetooth is not ready');

    const { bleId, advertisedName } = target;
    const { addresses, isSeen, scanFault }: Whereabouts = target.key
      ? await locate(this.parts, recognition.family, target, signal)
      : { addresses: [{ bleId, advertisedName }], isSeen: true, scanFault: null };
    let failure: unknown;
    for (const address of addresses) {
      try {
        const connection = await this.parts.scanner.pauseDuring(() =>
          this.open(address, recognition, isSeen, signal),
        );
        if (!target.key || connection.computer.key === target.key) return connection;
        await connection.close();
        throw new Fault('wrong-computer', 'The computer that answered has another serial');
      } catch (error) {
        stopIfCancelled(signal);
        if (isFault(error, ...ENDS_THE_SEARCH)) throw error;
        failure ??= error;
      }
    }
    throw isFault(failure, 'connect-failed') && scanFault?.kind === 'location-off'
      ? scanFault
      : failure;
  }

  /** Some phones drop the link at a large MTU; enough of these make us stop asking for one. */
  noteFailure(advertisedName: string): void {
    this.failures.set(advertisedName, (this.failures.get(advertisedName) ?? 0) + 1);
  }

  /** A link that has carried a dive is not dying of its MTU, whichever that is. */
  noteDiveCarried(advertisedName: string): void {
    if (!this.hasFailedOften(advertisedName)) this.failures.delete(advertisedName);
  }

  private hasFailedOften(advertisedName: string): boolean {
    return (this.failures.get(advertisedName) ?? 0) >= FAILURES_BEFORE_SMALL_MTU;
  }

  private unlessCancelled<Result>(
    signal: AbortSignal | undefined,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const waits = new Waits(this.parts.timer);
    return cancellable(waits, signal, () => waits.within(null, work));
  }

  private open(
    address: Address,
    recognition: Recognition,
    isSeen: boolean,
    signal: AbortSignal | undefined,
  ): Promise<Connection> {
    const name = address.advertisedName;
    // A computer that nobody has heard from is most likely asleep: one long wait is enough.
    const tries = isSeen ? PAUSES_MS.length + 1 : 1;
    const recover = (failed: number): Promise<void> =>
      this.unlessCancelled(signal, () => this.parts.timer.pause(PAUSES_MS[failed - 1]));
    return retry({ tries, on: WORTH_RECONNECTING, recover }, async (failed) => {
      stopIfCancelled(signal);
      const keepsMtuSmall =
        this.hasFailedOften(name) && recognition.family.worksAtSmallestMtu(name);
      try {
        return await Connection.open(this.parts, {
          address,
          recognition,
          requestLargeMtu: !keepsMtuSmall,
          refreshServices: failed === PAUSES_MS.length,
          signal,
        });
      } catch (error) {
        this.parts.trace.note(`attempt failed: ${toFault(error).message}`);
        if (isFault(error, 'link-lost', 'no-answer')) this.noteFailure(name);
        throw error;
      }
    });
  }
}
