import type { SqlConnection } from '@/models/sql';

import { Database } from './database';
import { DeviceTable } from './deviceTable';
import { DiveTable } from './diveTable';
import { DownloadTables } from './downloadTables';
import { RecordTables } from './recordTables';
import { SettingsTable } from './settingsTable';

/** All that the app keeps. Tests run the same SQL on an in-memory SQLite. */
export interface DiveStore {
  devices: DeviceTable;
  dives: DiveTable;
  downloads: DownloadTables;
  records: RecordTables;
  settings: SettingsTable;
  close(): Promise<void>;
}

export async function openDiveStore(
  connect: () => Promise<SqlConnection>,
  newId: () => string,
): Promise<DiveStore> {
  const database = await Database.open(connect);
  return {
    devices: new DeviceTable(database, newId),
    dives: new DiveTable(database),
    downloads: new DownloadTables(database, newId),
    records: new RecordTables(database, newId),
    settings: new SettingsTable(database),
    close: () => database.close(),
  };
}
