import { Fault } from '@/models/fault';
import type { Radio } from '@/wire/gatt';

/** The library has no browser side. */
export function createPhoneRadio(): Radio {
  const unsupported = new Fault('bluetooth-unsupported', 'The browser build has no Bluetooth');
  return {
    prepare: async () => 'bluetooth-unsupported',
    onStateChange: () => () => undefined,
    scan(_onAdvertisement, onFault) {
      const handle = setTimeout(() => onFault(unsupported));
      return () => clearTimeout(handle);
    },
    connectedDevices: async () => [],
    connect: () => Promise.reject(unsupported),
  };
}
