import { Fault, isFault, stopIfCancelled, toFault, type FaultKind } from '@/models/fault';
import type { PermissionOptions, Radio } from '@/wire/gatt';
import { nullOn, REPLY_FAULTS_OR_LINK_LOSS } from '@/wire/retry';
import { createSerialQueue } from '@/wire/serialQueue';
import type { Cancel, Timer } from '@/wire/timer';
import { Trace } from '@/wire/trace';

import type {
  AskPin,
  ComputerMemory,
  DiveComputerLink,
  ReachedComputer,
  Scan,
  Target,
} from '../diveComputerLink';
import type { MemoryReading } from '../diveVisitor';
import type { ClockOutcome, ComputerStatus } from '../family';
import type { Connection } from './connection';
import { Connector } from './connector';
import { startIdleChores } from './idleChores';
import { watchNearby } from './nearby';
import { Scanner } from './scanner';

// Long enough for a computer to fall asleep, or for a clip to be moved to another one.
const RECHECK_AFTER_MS = 2000;
const FAIL_THE_RECHECK: FaultKind[] = [
  ...REPLY_FAULTS_OR_LINK_LOSS,
  'refused',
  'unsupported-model',
];
const LEAVE_CLOCK_UNKNOWN: FaultKind[] = [
  ...REPLY_FAULTS_OR_LINK_LOSS,
  'bluetooth-off',
  'cancelled',
];

export interface RadioLinkParts {
  radio: Radio;
  timer: Timer;
  memory: ComputerMemory;
  askPin: AskPin;
}

/** Keeps one connection open between jobs, since a goodbye puts most computers to sleep. */
export class RadioLink implements DiveComputerLink {
  private readonly radio: Radio;
  private readonly timer: Timer;
  private readonly trace: Trace;
  private readonly scanner: Scanner;
  private readonly connector: Connector;
  private readonly inTurn = createSerialQueue();
  private connection: Connection | null = null;
  private jobCount = 0;
  private lastJobEndedAt = 0;
  private stopIdleChores: Cancel | undefined;

  constructor(parts: RadioLinkParts) {
    this.radio = parts.radio;
    this.timer = parts.timer;
    this.trace = new Trace(parts.timer);
    this.scanner = new Scanner(parts.radio, parts.timer);
    this.connector = new Connector({ ...parts, trace: this.trace, scanner: this.scanner });
  }

  scan(listener: (scan: Scan) => void, options: PermissionOptions = {}): Cancel {
    const { radio, scanner, timer } = this;
    const connected = (): ReachedComputer | null =>
      this.connection && !this.connection.isLost ? this.connection.computer : null;
    return watchNearby({ radio, scanner, timer, connected, ...options }, listener);
  }

  connect(target: Target, signal?: AbortSignal): Promise<ReachedComputer> {
    return this.run(target, signal, async (connection) => connection.computer);
  }

  readMemory(
    target: Target,
    reading: MemoryReading,
    signal?: AbortSignal,
  ): Promise<ReachedComputer> {
    return this.run(target, signal, async (connection) => {
      try {
        await reading.run((visitor) => connection.driver.walk(visitor));
      } catch (error) {
        if (!reading.hasCarriedDive && isFault(error, ...REPLY_FAULTS_OR_LINK_LOSS)) {
          this.connector.noteFailure(target.advertisedName);
        }
        throw error;
      } finally {
        if (reading.hasCarriedDive) this.connector.noteDiveCarried(target.advertisedName);
      }
      return connection.computer;
    });
  }

  readStatus(target: Target, signal?: AbortSignal): Promise<ReachedComputer & ComputerStatus> {
    const read = async (connection: Connection): Promise<ReachedComputer & ComputerStatus> => {
      const status = await connection.attempt(async () => connection.driver.readStatus?.());
      return { ...connection.computer, batteryVolts: null, clockDriftSec: null, ...status };
    };
    return this.run(target, signal, read, { endsOnlySearch: true });
  }

  writeClock(target: Target, signal?: AbortSignal): Promise<ClockOutcome> {
    return this.run(target, signal, async ({ driver }) => {
      if (!driver.setClock || !driver.identity().supportsClockSet) {
        throw new Fault('clock-unsupported', 'This model has no clock command');
      }
      try {
        return await driver.setClock();
      } catch (error) {
        if (!isFault(error, ...LEAVE_CLOCK_UNKNOWN)) throw error;
        throw new Fault('clock-unknown', toFault(error).message);
      }
    });
  }

  async disconnect(): Promise<void> {
    if (this.jobCount === 0) await this.inTurn(() => this.close());
  }

  release(key: string): Promise<void> {
    return this.inTurn(async () => {
      if (this.connection?.computer.key === key) await this.close();
    });
  }

  connectionLog(): string {
    return this.trace.text();
  }

  private run<Result>(
    target: Target,
    signal: AbortSignal | undefined,
    job: (connection: Connection) => Promise<Result>,
    { endsOnlySearch = false } = {},
  ): Promise<Result> {
    const onLink = endsOnlySearch ? undefined : signal;
    const turn = async (): Promise<Result> => {
      this.stopIdleChores?.();
      try {
        const connection =
          (await this.reuse(target, onLink)) ?? (await this.connectAnew(target, signal));
        return await connection.run(onLink, () => job(connection));
      } catch (error) {
        const fault = toFault(error);
        this.trace.note(`failed (${fault.kind}): ${fault.message}`);
        // After any other fault, we and the computer may be out of step.
        if (!isFault(fault, 'clock-refused', 'clock-unsupported')) await this.close();
        throw fault;
      } finally {
        this.lastJobEndedAt = this.timer.now();
        this.beginIdling();
      }
    };
    this.jobCount++;
    return this.inTurn(turn, signal).finally(() => this.jobCount--);
  }

  private async reuse(target: Target, signal: AbortSignal | undefined): Promise<Connection | null> {
    const { connection } = this;
    if (!connection || connection.isLost) return null;
    const { key, bleId } = connection.computer;
    if (target.key ? key !== target.key : bleId !== target.bleId) return null;
    if (this.timer.now() - this.lastJobEndedAt < RECHECK_AFTER_MS) return connection;
    const check = connection.run(signal, () => connection.driver.isSameComputer());
    return (await nullOn(FAIL_THE_RECHECK, check)) ? connection : null;
  }

  private async connectAnew(target: Target, signal: AbortSignal | undefined): Promise<Connection> {
    await this.close();
    stopIfCancelled(signal);
    this.trace.restart();
    return (this.connection = await this.connector.connect(target, signal));
  }

  private async close(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    this.stopIdleChores?.();
    await connection?.close();
  }

  private beginIdling(): void {
    if (!this.connection) return;
    this.stopIdleChores = startIdleChores(this.connection, {
      timer: this.timer,
      betweenJobs: (chore) => void this.inTurn(() => chore().catch(() => this.close())),
      close: () => void this.disconnect(),
    });
  }
}
