import { fromByteArray, toByteArray } from 'base64-js';

export function bleError(errorCode, codes = {}) {
  const none = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null };
  return Object.assign(new Error('Device AA:BB:CC failed'), none, { errorCode }, codes);
}

/**
 * What react-native-ble-plx does on one platform, as far as its source shows, over the stand-in's
 * computers. It agrees with our reading of that source, and proves nothing of a phone.
 */
export class FakeManager {
  readonly isAndroid: boolean;
  readonly radio;
  readonly timer;
  radioState = 'PoweredOn';
  calls: { name: string; at: number; args: any[] }[] = [];
  /** By call: what its next uses do instead. An error to fail with, 'hang', or a function. */
  mishaps: Record<string, any[]> = {};
  subscribeMs = 30;
  connectMs = 300;
  mostOperationsAtOnce = 0;
  /** Whether the disconnection event comes before the errors that name its cause. */
  isEventFirst = true;
  held = [];
  link = null;
  private readonly stateListeners = new Set<any>();
  private readonly dropListeners = new Set<any>();
  private readonly scanListeners = new Set<any>();
  private readonly monitors = new Set<any>();
  private readonly pending = new Set<any>();
  private scan = null;
  private connecting = null;

  constructor(platform, radio) {
    this.isAndroid = platform === 'android';
    this.radio = radio;
    this.timer = radio.timer;
  }

  /** All that an adapter could leave behind. */
  get leftovers() {
    const { stateListeners, dropListeners, scanListeners, monitors } = this;
    const sizes = [stateListeners, dropListeners, scanListeners, monitors].map(({ size }) => size);
    return sizes.reduce((a, b) => a + b) + this.radio.openLinks.length + Number(!!this.connecting);
  }

  callsOf(name) {
    return this.calls.filter((call) => call.name === name);
  }

  setState(state) {
    this.radioState = state;
    this.stateListeners.forEach((listener) => listener(state));
  }

  switchOff() {
    this.setState(this.isAndroid ? 'Resetting' : 'PoweredOff');
    this.scanListeners.forEach((listener) => listener(bleError(102), null));
    this.drop(bleError(this.isAndroid ? 201 : 102));
    if (this.isAndroid) this.timer.after(1000, () => this.setState('PoweredOff'));
  }

  drop(error = bleError(201, this.isAndroid ? { attErrorCode: 8 } : {})) {
    if (!this.link) return;
    void this.link.gatt.disconnect();
    this.link = null;
    const [pending, monitors] = [[...this.pending], [...this.monitors]];
    this.monitors.clear();
    const tellEvent = () => this.dropListeners.forEach((listener) => listener(null, {}));
    const tellErrors = () => {
      pending.forEach((reject) => reject(error));
      monitors.forEach((listener) => listener(error, null));
      if (!this.isAndroid) monitors.forEach((listener) => listener(bleError(2), null));
    };
    this.timer.after(this.isEventFirst ? 0 : 20, tellEvent);
    this.timer.after(this.isEventFirst ? 20 : 0, tellErrors);
  }

  state = async () => this.radioState;

  onStateChange(listener, emitsCurrent) {
    this.stateListeners.add(listener);
    if (emitsCurrent)
      void this.state().then((state) => this.stateListeners.has(listener) && listener(state));
    return { remove: () => this.stateListeners.delete(listener) };
  }

  async startDeviceScan(uuids, options, listener) {
    const error = this.note('scan', [uuids, options]);
    this.scanListeners.add(listener);
    const stop = error
      ? this.timer.after(0, () => listener(error, null))
      : this.radio.scan(({ bleId, localName, rssi, services: serviceUUIDs }) =>
          listener(null, { id: bleId, localName, name: 'Cached', rssi, mtu: 23, serviceUUIDs }),
        );
    this.scan = { listener, stop };
  }

  async stopDeviceScan() {
    this.scanListeners.delete(this.scan?.listener);
    this.scan?.stop();
    this.scan = null;
  }

  async connectedDevices(services) {
    const error = this.note('connectedDevices', [services]);
    if (error) throw error;
    return this.held;
  }

  async connectToDevice(id, options) {
    // The library first asks Android whether the device is connected.
    if (this.isAndroid) await this.timer.advance(5);
    const mishap = this.note('connect', [id, options, { isScanning: !!this.scan }]);
    const presence = this.radio.presences.find(({ bleId }) => bleId === id);
    try {
      await new Promise((resolve, reject) => {
        const timedOut = bleError(this.isAndroid ? 2 : 3);
        const stop =
          mishap === 'hang' || !presence
            ? this.timer.after(options.timeout, () => reject(timedOut))
            : this.timer.after(this.connectMs, () => (mishap ? reject(mishap) : resolve(null)));
        this.connecting = () => (stop(), reject(bleError(2)));
      });
    } catch (error) {
      this.timer.after(0, () => this.dropListeners.forEach((listener) => listener(null, {})));
      throw error;
    } finally {
      this.connecting = null;
    }
    const onLost = () => this.drop();
    const gatt = await this.radio.connect(id, { requestLargeMtu: true, onLost });
    this.link = { gatt, mtu: 23 };
    return { id, mtu: 23 };
  }

  async cancelDeviceConnection() {
    if (this.note('disconnect', []) === 'hang') return new Promise(() => {});
    if (this.link) return this.drop(bleError(201));
    const { connecting } = this;
    connecting?.();
    if (!this.isAndroid || !connecting) throw bleError(this.isAndroid ? 205 : 2);
  }

  onDeviceDisconnected(_id, listener) {
    this.dropListeners.add(listener);
    return { remove: () => this.dropListeners.delete(listener) };
  }

  discoverAllServicesAndCharacteristicsForDevice() {
    return this.operate('discover', [], async (link) => {
      // By now iOS has agreed on an MTU by itself.
      if (!this.isAndroid) link.mtu = link.gatt.mtu;
      return { mtu: link.mtu, serviceUUIDs: Object.keys(link.gatt.computer.services) };
    });
  }

  async servicesForDevice() {
    if (!this.link) throw bleError(205);
    return Object.keys(this.link.gatt.services).map((uuid) => ({ uuid }));
  }

  async characteristicsForDevice(_id, service) {
    if (!this.link) throw bleError(205);
    return Object.entries<string[]>(this.link.gatt.services[service]).map(([uuid, allows]) => ({
      uuid,
      isReadable: allows.includes('read'),
      isWritableWithResponse: allows.includes('write'),
      isWritableWithoutResponse: allows.includes('write-without-response'),
      isNotifiable: allows.includes('notify'),
      isIndicatable: allows.includes('indicate'),
    }));
  }

  requestConnectionPriorityForDevice(_id, priority) {
    return this.operate('priority', [priority], async ({ mtu }) => ({ mtu }));
  }

  requestMTUForDevice(_id, mtu) {
    return this.operate('mtu', [mtu], async (link) => ({ mtu: (link.mtu = link.gatt.mtu) }));
  }

  monitorCharacteristicForDevice(_id, service, uuid, listener, _transaction, type) {
    const error = this.note('monitor', [type]);
    const { link } = this;
    const end = (reason) => this.monitors.delete(listener) && listener(reason, null);
    this.monitors.add(listener);
    this.timer.after(this.subscribeMs, () => {
      if (typeof error === 'function') return error();
      if (error || !link) return end(error ?? bleError(205));
      if (this.link !== link) return;
      const mode = link.gatt.services[service][uuid].includes('notify') ? 'notify' : 'indicate';
      void link.gatt.subscribe(
        { service, uuid, mode },
        (packet) => this.monitors.has(listener) && listener(null, { value: fromByteArray(packet) }),
      );
    });
    return { remove: () => this.timer.after(0, () => end(bleError(2))) };
  }

  writeCharacteristicWithResponseForDevice = (_id, ...args) => this.write(true, ...args);
  writeCharacteristicWithoutResponseForDevice = (_id, ...args) => this.write(false, ...args);

  readCharacteristicForDevice(_id, service, uuid) {
    return this.operate('read', [], async ({ gatt }) => {
      // A characteristic that the stand-in gives no value gets a fixed one.
      const hasValue = gatt.services[service][uuid].includes('read') && gatt.session.onRead;
      return { value: hasValue ? fromByteArray(await gatt.read({ service, uuid })) : 'AQID' };
    });
  }

  write(withResponse, service?, uuid?, value?) {
    const bytes = toByteArray(value);
    return this.operate('write', [withResponse, bytes], async ({ gatt, mtu }) => {
      if (bytes.length > mtu - 3) throw bleError(401);
      await gatt.write({ service, uuid, withResponse }, [bytes]);
    });
  }

  private operate(name, args, work) {
    const mishap = this.note(name, args);
    const { link } = this;
    let fail;
    return new Promise((resolve, reject) => {
      if (!link) return reject(bleError(205));
      this.pending.add((fail = reject));
      this.mostOperationsAtOnce = Math.max(this.mostOperationsAtOnce, this.pending.size);
      if (mishap === 'hang') return;
      this.timer.after(10, () => {
        if (typeof mishap === 'function') mishap();
        else if (mishap) reject(mishap);
        else if (this.link === link) work(link).then(resolve, reject);
      });
    }).finally(() => this.pending.delete(fail));
  }

  private note(name, args) {
    this.calls.push({ name, at: this.timer.now(), args });
    return this.mishaps[name]?.shift();
  }
}
