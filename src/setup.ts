import { Platform } from 'react-native';

import type { AskPin, DiveComputerLink } from '@/computers/diveComputerLink';
import { RadioLink } from '@/computers/link/radioLink';
import { onAwayChange } from '@/lib/appState';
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
import { noteTimersStopped } from '@/wire/stoppedTimers';
import { systemTimer } from '@/wire/timer';

export interface App extends Context, ExportContext {
  downloader: Downloader;
}

/** Puts simulated computers beside the phone's own link. */
export type OpenStandIn = (
  store: DiveStore,
  phoneLink: DiveComputerLink,
  linkOver: (radio: Radio) => DiveComputerLink,
) => Promise<DiveComputerLink>;

let openStandIn: OpenStandIn | null = null;
let opened: App | null = null;

/** Only for code that runs after the launch has finished. */
export function app(): App {
  if (!opened) throw new Error('The app is not open yet');
  return opened;
}

/** For the browser preview and development builds, before the app is opened. */
export function includeStandIn(open: OpenStandIn): void {
  openStandIn = open;
}

/** Hands the platform's adapters to the services. After a failure it can be called again. */
export async function openApp(askPin: AskPin): Promise<App> {
  if (opened) return opened;
  const store = await openDiveStore(connectSqlite, newId);
  const link = await reachComputers(store, askPin);
  const { name, version, parserVersion } = build;
  const context: Context = { store, link, timer: systemTimer, parserVersion, keepAwake };
  if (Platform.OS === 'android') onAwayChange(noteTimersStopped);
  const downloader = new Downloader(context);
  return (opened = { ...context, outbox, generator: { name, version }, downloader });
}

async function reachComputers(store: DiveStore, askPin: AskPin): Promise<DiveComputerLink> {
  const linkOver = (radio: Radio): DiveComputerLink =>
    new RadioLink({ radio, timer: systemTimer, memory: store.devices, askPin });
  const phoneLink = linkOver(createPhoneRadio());
  return openStandIn ? openStandIn(store, phoneLink, linkOver) : phoneLink;
}
