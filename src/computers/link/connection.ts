import type { Address } from '@/models/device';
import { isFault, toFault } from '@/models/fault';
import type { Gatt, Radio } from '@/wire/gatt';
import { REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
import { whileTimersRun } from '@/wire/stoppedTimers';
import type { Timer } from '@/wire/timer';
import type { Trace } from '@/wire/trace';
import { cancellable, Waits } from '@/wire/waits';
import { Wire } from '@/wire/wire';

import type { Recognition } from '../catalog';
import type { AskPin, ComputerMemory, ReachedComputer } from '../diveComputerLink';
import type { Driver, DriverContext } from '../family';

const GOODBYE_TIMEOUT_MS = 3000;
// A write without response is done once queued; disconnecting at once could drop it.
const GOODBYE_FLUSH_MS = 200;

export interface ConnectionParts {
  radio: Radio;
  timer: Timer;
  trace: Trace;
  memory: ComputerMemory;
  askPin: AskPin;
}

export interface Attempt {
  address: Address;
  recognition: Recognition;
  requestLargeMtu: boolean;
  refreshServices: boolean;
  signal: AbortSignal | undefined;
}

/** One open link with its driver. Whichever way it ends, nothing is left open. */
export class Connection {
  private readonly parts: ConnectionParts;
  private readonly address: Address;
  private readonly gatt: Gatt;
  private readonly waits: Waits;
  readonly driver: Driver;

  private constructor(
    parts: ConnectionParts,
    address: Address,
    gatt: Gatt,
    waits: Waits,
    driver: Driver,
  ) {
    this.parts = parts;
    this.address = address;
    this.gatt = gatt;
    this.waits = waits;
    this.driver = driver;
  }

  static async open(parts: ConnectionParts, attempt: Attempt): Promise<Connection> {
    const { radio, timer, trace } = parts;
    const { address, recognition, requestLargeMtu, refreshServices, signal } = attempt;
    const waits = new Waits(timer);
    trace.note(`connect to "${address.advertisedName}"`);
    const gatt = await radio.connect(address.bleId, {
      requestLargeMtu,
      refreshServices,
      signal,
      onLost(fault) {
        trace.note(`lost: ${fault.message}`);
        waits.lose(fault);
      },
    });
    try {
      trace.note(`connected, MTU ${gatt.mtu}`);
      const context = await driverContext(parts, attempt, new Wire(gatt, waits, timer, trace));
      const driver = await cancellable(waits, signal, () => recognition.family.open(context));
      const { brand, model, firmware } = driver.identity();
      trace.note(`${brand} ${model}, firmware ${firmware ?? 'unknown'}`);
      return new Connection(parts, address, gatt, waits, driver);
    } catch (error) {
      waits.cancel();
      await gatt.disconnect();
      throw error;
    }
  }

  get isLost(): boolean {
    return this.waits.isLost;
  }

  get computer(): ReachedComputer {
    return { ...this.driver.identity(), ...this.address };
  }

  run<Result>(signal: AbortSignal | undefined, job: () => Promise<Result>): Promise<Result> {
    return cancellable(this.waits, signal, job);
  }

  /**
   * For what is not worth the link. If the computer fails that request but still answers another,
   * this gives null.
   */
  async attempt<Result>(request: () => Promise<Result>): Promise<Result | null> {
    try {
      return await request();
    } catch (error) {
      if (!isFault(error, ...REPLY_FAULTS_OR_REFUSAL)) throw error;
      this.parts.trace.note(`done without: ${toFault(error).message}`);
      if (await this.driver.isSameComputer()) return null;
      throw error;
    }
  }

  async close(): Promise<void> {
    const { timer, trace } = this.parts;
    const { goodbye } = this.driver;
    if (goodbye) {
      this.waits.resume();
      try {
        await this.waits.within(GOODBYE_TIMEOUT_MS, () => goodbye.call(this.driver));
        await whileTimersRun(() => new Promise((done) => timer.after(GOODBYE_FLUSH_MS, done)));
      } catch {
        trace.note('the goodbye did not get through');
      }
    }
    this.waits.cancel();
    await this.gatt.disconnect();
    trace.note('disconnected');
  }
}

async function driverContext(
  { memory, askPin }: ConnectionParts,
  { address: { advertisedName }, recognition: { label } }: Attempt,
  wire: Wire,
): Promise<DriverContext> {
  return {
    wire,
    advertisedName,
    remembered: await memory.identitiesNamed(advertisedName),
    pairing: {
      accessCode: await memory.accessCode(advertisedName),
      keepAccessCode: (code) => memory.keepAccessCode(advertisedName, code),
      async askPin(lastWasWrong) {
        const prompt = new AbortController();
        try {
          return await wire.within(null, () =>
            askPin({ label, lastWasWrong, signal: prompt.signal }),
          );
        } finally {
          prompt.abort();
        }
      },
    },
  };
}
