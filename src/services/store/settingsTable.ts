import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';

import type { Database } from './database';

export class SettingsTable {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  async get(): Promise<Settings> {
    const rows = await this.database.all<{ name: string; value: string }>('SELECT * FROM settings');
    const stored = Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
    return { ...DEFAULT_SETTINGS, ...stored };
  }

  async set<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void> {
    await this.database.run('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
