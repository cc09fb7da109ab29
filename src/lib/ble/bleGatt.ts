import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Subscription } from 'react-native-ble-plx';

import { Fault, isFault } from '@/models/fault';
import type {
  Characteristic,
  ConnectOptions,
  Gatt,
  GattTable,
  PacketSource,
  WriteTarget,
} from '@/wire/gatt';
import { createSerialQueue } from '@/wire/serialQueue';
import type { Timer } from '@/wire/timer';
import { cancellable, Waits } from '@/wire/waits';

import { codesOf, isOperationFailure, RADIO_STATES, toBleFault } from './bleFaults';
import { listServices } from './bleServices';

const CONNECT_TIMEOUT_MS = 15_000;
const DISCOVERY_TIMEOUT_MS = 30_000;
const DISCONNECT_TIMEOUT_MS = 3000;
// The library never says that a subscription is live.
const SETTLE_MS = 500;
// The disconnection event names no cause. Pending calls do, just before or after it.
const CAUSE_WAIT_MS = 250;
const LARGE_MTU = 512;
const HIGH_PRIORITY = 1;

const ignore = (): null => null;

/** One connection through react-native-ble-plx. */
export class BleGatt implements Gatt {
  mtu = 0;
  services: GattTable = {};
  private readonly manager: BleManager;
  private readonly timer: Timer;
  private readonly bleId: string;
  private readonly waits: Waits;
  private readonly inTurn = createSerialQueue();
  private readonly subscriptions: Subscription[] = [];
  private readonly causes: Fault[] = [];
  private isDiscovered = false;
  private onLost: ConnectOptions['onLost'] | null = null;
  private loss: Promise<Fault> | null = null;
  private closing: Promise<unknown> | null = null;

  constructor(manager: BleManager, timer: Timer, bleId: string) {
    this.manager = manager;
    this.timer = timer;
    this.bleId = bleId;
    this.waits = new Waits(timer);
  }

  async open({ requestLargeMtu, refreshServices, onLost, signal }: ConnectOptions): Promise<Gatt> {
    try {
      await cancellable(this.waits, signal, async () => {
        await this.connect(refreshServices);
        await this.discover();
        await this.speedUp(requestLargeMtu);
      });
      if (this.loss) throw await this.loss;
      this.onLost = onLost;
      return this;
    } catch (error) {
      await this.disconnect();
      throw error;
    }
  }

  subscribe(source: PacketSource, onPacket: (packet: Uint8Array) => void): Promise<void> {
    return this.operate(async () => {
      const monitor = this.manager.monitorCharacteristicForDevice(
        this.bleId,
        source.service,
        source.uuid,
        (error, characteristic) => {
          if (this.closing) return;
          // A monitor that has failed is dead, and the link is of no use without it.
          if (error) void this.fall(error);
          else if (characteristic?.value) onPacket(toByteArray(characteristic.value));
        },
        undefined,
        source.mode === 'indicate' ? 'indication' : 'notification',
      );
      this.subscriptions.push(monitor);
      await this.timer.pause(SETTLE_MS);
      if (this.loss) throw await this.loss;
    });
  }

  write(
    { service, uuid, withResponse }: WriteTarget,
    packets: readonly Uint8Array[],
  ): Promise<void> {
    const method = withResponse
      ? 'writeCharacteristicWithResponseForDevice'
      : 'writeCharacteristicWithoutResponseForDevice';
    return this.operate(async () => {
      const writes = packets.map((packet) =>
        this.manager[method](this.bleId, service, uuid, fromByteArray(packet)),
      );
      // Even after a failure, the next operation must wait for all of these.
      await Promise.allSettled(writes);
      await Promise.all(writes).catch((error: unknown) => this.failOperation(error));
    });
  }

  read({ service, uuid }: Characteristic): Promise<Uint8Array> {
    return this.operate(() =>
      this.manager.readCharacteristicForDevice(this.bleId, service, uuid).then(
        ({ value }) => toByteArray(value ?? ''),
        (error: unknown) => this.failOperation(error),
      ),
    );
  }

  /** Only the first call reaches the library: by the second, the id may be another link's. */
  async disconnect(): Promise<void> {
    this.waits.lose(new Fault('link-lost', 'The link is closed'));
    this.closing ??= this.release();
    await this.closing;
  }

  private async connect(refreshServices: boolean): Promise<void> {
    const connecting = this.manager.connectToDevice(this.bleId, {
      timeout: CONNECT_TIMEOUT_MS,
      ...(refreshServices && { refreshGatt: 'OnConnected' }),
    });
    // On Android the library starts a moment late, so an early Cancel finds nothing to cancel.
    connecting.then(() => this.closing && this.release(), ignore);
    await this.waits.within(null, () => connecting.catch((error: unknown) => this.failLink(error)));
    // Any sooner, it would also hear the end of the link before this one.
    this.subscriptions.push(this.manager.onDeviceDisconnected(this.bleId, () => void this.fall()));
  }

  /** If it hangs, the fault is a `no-answer`. */
  private async discover(): Promise<void> {
    const { manager, bleId } = this;
    const discovery = async (): Promise<void> => {
      this.mtu = (await manager.discoverAllServicesAndCharacteristicsForDevice(bleId)).mtu;
      this.services = await listServices(manager, bleId);
      this.isDiscovered = true;
    };
    await this.waits.within(DISCOVERY_TIMEOUT_MS, () =>
      discovery().catch((error: unknown) => this.failLink(error)),
    );
  }

  /**
   * Neither does anything on iOS. They follow discovery because Android can take 30 s to give up
   * on the MTU, and a discovery queued behind it would seem to hang.
   */
  private async speedUp(requestLargeMtu: boolean): Promise<void> {
    const { manager, bleId } = this;
    await this.operate(() =>
      manager.requestConnectionPriorityForDevice(bleId, HIGH_PRIORITY).catch(ignore),
    );
    if (!requestLargeMtu) return;
    const device = await this.operate(() =>
      manager.requestMTUForDevice(bleId, LARGE_MTU).catch(ignore),
    );
    this.mtu = device?.mtu ?? this.mtu;
  }

  private operate<Result>(start: () => Promise<Result>): Promise<Result> {
    return this.inTurn(() => this.waits.within(null, start));
  }

  private async failOperation(error: unknown): Promise<never> {
    if (isOperationFailure(error) && !this.loss) throw new Fault('no-answer', codesOf(error));
    return this.failLink(error);
  }

  private async failLink(error: unknown): Promise<never> {
    throw await this.fall(error);
  }

  /** One fall is reported many times and in any order. This gives the one fault for them all. */
  private fall(error?: unknown): Promise<Fault> {
    if (error)
      this.causes.push(toBleFault(error, this.isDiscovered ? 'link-lost' : 'connect-failed'));
    return (this.loss ??= this.findCause().then((fault) => {
      if (this.closing) return fault;
      this.waits.lose(fault);
      void this.disconnect();
      this.onLost?.(fault);
      return fault;
    }));
  }

  private async findCause(): Promise<Fault> {
    await this.timer.pause(CAUSE_WAIT_MS);
    // Android reports Bluetooth being switched off as a plain disconnection, while `Resetting`.
    const state = await this.manager.state().catch(() => 'PoweredOn');
    const radioState = RADIO_STATES[state] ?? 'bluetooth-off';
    if (radioState !== 'ready') return new Fault(radioState, `Bluetooth is ${state}`);
    const telling = this.causes.find((cause) => !isFault(cause, 'link-lost', 'connect-failed'));
    return telling ?? this.causes[0] ?? new Fault('link-lost', 'The link fell');
  }

  /** The library rejects if the link is gone, and iOS answers only once it is. */
  private release(): Promise<unknown> {
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
    return new Waits(this.timer)
      .within(DISCONNECT_TIMEOUT_MS, () => this.manager.cancelDeviceConnection(this.bleId))
      .catch(ignore);
  }
}
