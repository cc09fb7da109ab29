import type { SqlConnection } from '@/models/sql';

import { Database } from './database';
import { DeviceTable } from './deviceTable';
import { DiveList } from './diveList';
import { DiveTable } from './diveTable';
import { DownloadTables } from './downloadTables';
import { RecordTables } from './recordTables';
import { SettingsTable } from './settingsTable';
import { Space } from './space';

/** All that the app keeps. Tests run the same SQL on an in-memory SQLite. */
export interface DiveStore {
  devices: DeviceTable;
  dives: DiveTable;
  list: DiveList;
  downloads: DownloadTables;
  records: RecordTables;
  settings: SettingsTable;
  space: Space;
  close(): Promise<void>;
}

export async function openDiveStore(
  connect: () => Promise<SqlConnection>,
  newId: () => string,
): Promise<DiveStore> {
  const database = await Database.open(connect);
  const space = new Space(database);
  return {
    devices: new DeviceTable(database, newId),
    dives: new DiveTable(database, space),
    list: new DiveList(database),
    downloads: new DownloadTables(database, newId),
    records: new RecordTables(database, newId),
    settings: new SettingsTable(database),
    space,
    close: () => database.close(),
  };
}
