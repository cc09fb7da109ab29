import { Fault, isFault, stopIfCancelled, toFault } from '@/models/fault';
import type { Radio } from '@/wire/gatt';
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
import { watchNearby } from './nearby';
import { Scanner } from './scanner';

const IDLE_CLOSE_MS = 120_000;
// Long enough for a computer to fall asleep, or for a clip to be moved to another one.
const RECHECK_AFTER_MS = 2000;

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
  private stopIdleClose: Cancel | undefined;
  private stopKeepAlive: Cancel | undefined;

  constructor(parts: RadioLinkParts) {
    this.radio = parts.radio;
    this.timer = parts.timer;
    this.trace = new Trace(parts.timer);
    this.scanner = new Scanner(parts.radio, parts.timer);
    this.connector = new Connector({ ...parts, trace: this.trace, scanner: this.scanner });
  }

  scan(listener: (scan: Scan) => void): Cancel {
    const { radio, scanner, timer } = this;
    const connected = (): ReachedComputer | null =>
      this.connection && !this.connection.isLost ? this.connection.computer : null;
    return watchNearby({ radio, scanner, timer, connected }, listener);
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

  readStatus(target: Target): Promise<ReachedComputer & ComputerStatus> {
    return this.run(target, undefined, async (connection) => {
      const status = await connection.driver.readStatus?.();
      return { ...connection.computer, batteryVolts: null, clockDriftSec: null, ...status };
    });
  }

  writeClock(target: Target): Promise<ClockOutcome> {
    return this.run(target, undefined, async ({ driver }) => {
      if (!driver.setClock || !driver.identity().supportsClockSet) {
        throw new Fault('clock-unsupported', 'This model has no clock command');
      }
      try {
        return await driver.setClock();
      } catch (error) {
        if (!isFault(error, ...REPLY_FAULTS_OR_LINK_LOSS, 'bluetooth-off')) throw error;
        throw new Fault('clock-unknown', toFault(error).message);
      }
    });
  }

  async disconnect(): Promise<void> {
    if (this.jobCount === 0) await this.inTurn(() => this.close());
  }

  connectionLog(): string {
    return this.trace.text();
  }

  private run<Result>(
    target: Target,
    signal: AbortSignal | undefined,
    job: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    this.jobCount++;
    return this.inTurn(async () => {
      this.stopIdleChores();
      try {
        const connection = await this.reach(target, signal);
        return await connection.run(signal, () => job(connection));
      } catch (error) {
        const fault = toFault(error);
        this.trace.note(`failed (${fault.kind}): ${fault.message}`);
        // After any other fault, we and the computer may be out of step.
        if (!isFault(fault, 'clock-refused', 'clock-unsupported')) await this.close();
        throw fault;
      } finally {
        this.jobCount--;
        this.lastJobEndedAt = this.timer.now();
        this.startIdleChores();
      }
    });
  }

  private async reach(target: Target, signal: AbortSignal | undefined): Promise<Connection> {
    stopIfCancelled(signal);
    if (this.connection && (await this.stillReaches(this.connection, target, signal))) {
      return this.connection;
    }
    await this.close();
    this.trace.restart();
    return (this.connection = await this.connector.connect(target, signal));
  }

  private async stillReaches(
    connection: Connection,
    target: Target,
    signal: AbortSignal | undefined,
  ): Promise<boolean> {
    const { key, bleId } = connection.computer;
    if (connection.isLost || (target.key ? key !== target.key : bleId !== target.bleId))
      return false;
    if (this.timer.now() - this.lastJobEndedAt < RECHECK_AFTER_MS) return true;
    const check = connection.run(signal, () => connection.driver.isSameComputer());
    return (
      (await nullOn([...REPLY_FAULTS_OR_LINK_LOSS, 'refused', 'unsupported-model'], check)) === true
    );
  }

  private async close(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    this.stopIdleChores();
    await connection?.close();
  }

  private startIdleChores(): void {
    if (!this.connection) return;
    this.stopIdleClose = this.timer.whenIdle(IDLE_CLOSE_MS, () => void this.disconnect());
    this.planKeepAlive(this.connection);
  }

  private planKeepAlive(connection: Connection): void {
    const { keepAlive } = connection.driver;
    if (!keepAlive) return;
    const send = async (): Promise<void> => {
      if (this.connection !== connection || this.jobCount > 0) return;
      try {
        await keepAlive.send();
        this.planKeepAlive(connection);
      } catch {
        await this.close();
      }
    };
    this.stopKeepAlive?.();
    this.stopKeepAlive = this.timer.whenIdle(keepAlive.everyMs, () => void this.inTurn(send));
  }

  private stopIdleChores(): void {
    this.stopIdleClose?.();
    this.stopKeepAlive?.();
  }
}
