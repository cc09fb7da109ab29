import type { ComponentType } from 'react';

import type { AskPin, DiveComputerLink } from '@/computers/diveComputerLink';
import { RadioLink } from '@/computers/link/radioLink';
import { createPhoneRadio } from '@/lib/ble/phoneRadio';
import { build } from '@/lib/build';
import { newId } from '@/lib/ids';
import { keepAwake } from '@/lib/keepAwake';
import { outbox } from '@/lib/outbox';
import { connectSqlite } from '@/lib/sqlite';
import type { Context } from '@/services/context';
import { Downloader } from '@/services/download/downloader';
import type { ExportContext } from '@/services/export/exportDives';
import { openDiveStore, type DiveStore } from '@/services/store/diveStore';
import type { Radio } from '@/wire/gatt';
import { systemTimer } from '@/wire/timer';

export interface App extends Context, ExportContext {
  downloader: Downloader;
  /** The stand-in's controls. Null in a release build. */
  StandInBar: ComponentType | null;
}

interface Reach {
  link: DiveComputerLink;
  StandInBar: App['StandInBar'];
}

let opened: App | null = null;

/** Only for code that runs after the launch has finished. */
export function app(): App {
  if (!opened) throw new Error('The app is not open yet');
  return opened;
}

/** Hands the platform's adapters to the services. After a failure it can be called again. */
export async function openApp(askPin: AskPin): Promise<App> {
  if (opened) return opened;
  const store = await openDiveStore(connectSqlite, newId);
  const { link, StandInBar } = await reachComputers(store, askPin);
  const { name, version, parserVersion } = build;
  const context: Context = { store, link, timer: systemTimer, parserVersion, keepAwake };
  const downloader = new Downloader(context);
  return (opened = { ...context, outbox, generator: { name, version }, downloader, StandInBar });
}

async function reachComputers(store: DiveStore, askPin: AskPin): Promise<Reach> {
  const linkOver = (radio: Radio): DiveComputerLink =>
    new RadioLink({ radio, timer: systemTimer, memory: store.devices, askPin });
  // Both are constants to the bundler, which leaves the stand-in out of a phone's release build.
  if (__DEV__ || process.env.EXPO_OS === 'web') {
    const { openStandIn } = await import('@/features/standIn/openStandIn');
    return openStandIn(store, linkOver(createPhoneRadio()), linkOver);
  }
  return { link: linkOver(createPhoneRadio()), StandInBar: null };
}
