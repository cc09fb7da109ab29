/**
 * react-native-ble-plx's native module, so that the library's own JavaScript runs. It only turns the
 * fake manager's answers into the shapes that cross the bridge.
 */
export function nativeBle(manager, emit, onCreate) {
  const monitors = new Map();
  const asText = (error) => error && JSON.stringify(error);
  const bridged =
    (call) =>
    async (...args) => {
      try {
        return await call(...args);
      } catch (error) {
        throw new Error(asText(error));
      }
    };
  const passedOn = [
    'state',
    'stopDeviceScan',
    'connectedDevices',
    'cancelDeviceConnection',
    'discoverAllServicesAndCharacteristicsForDevice',
    'servicesForDevice',
    'characteristicsForDevice',
    'requestConnectionPriorityForDevice',
    'requestMTUForDevice',
    'readCharacteristicForDevice',
  ].map((name) => [name, bridged((...args) => manager[name](...args))]);
  let lastId;

  return {
    ...Object.fromEntries(passedOn),
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener() {},
    removeListeners() {},

    createClient() {
      manager.onStateChange((state) => emit('StateChangeEvent', state));
      manager.onDeviceDisconnected(null, () => emit('DisconnectionEvent', [null, { id: lastId }]));
      onCreate();
    },
    startDeviceScan: (uuids, options) =>
      manager.startDeviceScan(uuids, options, (error, device) =>
        emit('ScanEvent', [asText(error), device]),
      ),
    isDeviceConnected: async () => manager.link !== null,
    connectToDevice: bridged((id, options) => manager.connectToDevice((lastId = id), options)),
    writeCharacteristicForDevice: bridged((_id, service, uuid, value, withResponse) =>
      manager.write(withResponse, service, uuid, value).then(() => ({})),
    ),
    monitorCharacteristicForDevice: bridged(
      (id, service, uuid, transaction, type) =>
        new Promise((_resolve, reject) => {
          const listener = (error, characteristic) =>
            error ? reject(error) : emit('ReadEvent', [null, characteristic, transaction]);
          const args = [id, service, uuid, listener, transaction, type];
          monitors.set(transaction, manager.monitorCharacteristicForDevice(...args));
        }),
    ),
    cancelTransaction: async (transaction) => monitors.get(transaction)?.remove(),
  };
}
