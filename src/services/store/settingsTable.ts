import { DEFAULT_SETTINGS, isValidSetting, type Settings } from '@/models/settings';

import type { Database } from './database';
import { readJson } from './storedValues';

export class SettingsTable {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  /** A damaged setting gives its default. */
  async get(): Promise<Settings> {
    const rows = await this.database.all<{ name: string; value: string }>('SELECT * FROM settings');
    const stored = rows.map(({ name, value }) => [name, readJson(value)] as const);
    const valid = stored.filter(([name, value]) => isValidSetting(name, value));
    return { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid) };
  }

  async set<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void> {
    await this.database.run('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
