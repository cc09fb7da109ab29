import type { ComputerMemory, ReachedComputer } from '@/computers/diveComputerLink';
import { cleanDeviceName, MAX_NAME_LENGTH, type Device, type Identity } from '@/models/device';
import { Fault } from '@/models/fault';
import type { SqlConnection } from '@/models/sql';
import { bytesToHex, hexToBytes } from '@/wire/bytes';

import type { Database } from './database';

type DeviceRow = Omit<Device, keyof Identity> & { identity: string };

const SELECT_DEVICES = `
  SELECT id, identity, name AS customName, ble_id AS bleId, advertised_name AS advertisedName,
    last_fingerprint AS lastFingerprint, last_download_at AS lastDownloadAt,
    created_at AS createdAt,
    (SELECT count(*) FROM dives WHERE device_id = devices.id) AS diveCount
  FROM devices JOIN computers ON key = computer_key`;

function toDevice({ identity, ...row }: DeviceRow): Device {
  return { ...(JSON.parse(identity) as Identity), ...row };
}

/** Saved devices, and what is remembered of each computer after its device is removed. */
export class DeviceTable implements ComputerMemory {
  private readonly database: Database;
  private readonly newId: () => string;

  constructor(database: Database, newId: () => string) {
    this.database = database;
    this.newId = newId;
  }

  async list(): Promise<Device[]> {
    const rows = await this.database.all<DeviceRow>(`${SELECT_DEVICES} ORDER BY devices.rowid`);
    return rows.map(toDevice);
  }

  async get(id: string): Promise<Device> {
    const [row] = await this.database.all<DeviceRow>(`${SELECT_DEVICES} WHERE id = ?`, [id]);
    if (!row) throw new Fault('unexpected', 'The device has been removed');
    return toDevice(row);
  }

  /** A computer that was removed gets its dives back. One that is saved is only brought up to date. */
  add(computer: ReachedComputer, now: string): Promise<{ device: Device; isNew: boolean }> {
    return this.database.transaction(async (sql) => {
      await this.write(sql, computer);
      const id = this.newId();
      const added = await sql.run(
        `INSERT INTO devices (id, computer_key, ble_id, created_at) VALUES (?, ?, ?, ?)
         ON CONFLICT DO NOTHING`,
        [id, computer.key, computer.bleId, now],
      );
      if (added) {
        await sql.run('UPDATE dives SET device_id = ? WHERE computer_key = ?', [id, computer.key]);
      }
      const [row] = await sql.all<DeviceRow>(`${SELECT_DEVICES} WHERE key = ?`, [computer.key]);
      return { device: toDevice(row), isNew: added > 0 };
    });
  }

  /** Takes over the firmware and the Bluetooth id that a connection has just shown. */
  refresh(computer: ReachedComputer): Promise<void> {
    return this.database.transaction((sql) => this.write(sql, computer));
  }

  async rename(id: string, name: string): Promise<void> {
    await this.database.run(
      'UPDATE computers SET name = ? WHERE key = (SELECT computer_key FROM devices WHERE id = ?)',
      [cleanDeviceName(name), id],
    );
  }

  /** Its dives stay, without a device. */
  remove(id: string): Promise<void> {
    return this.database.transaction(async (sql) => {
      await sql.run(
        `DELETE FROM access_codes WHERE advertised_name =
           (SELECT advertised_name FROM devices JOIN computers ON key = computer_key WHERE id = ?)`,
        [id],
      );
      await sql.run('DELETE FROM devices WHERE id = ?', [id]);
    });
  }

  async identitiesNamed(advertisedName: string): Promise<Identity[]> {
    const rows = await this.database.all<{ identity: string }>(
      'SELECT identity FROM computers WHERE advertised_name = ?',
      [advertisedName],
    );
    return rows.map((row) => JSON.parse(row.identity) as Identity);
  }

  async accessCode(advertisedName: string): Promise<Uint8Array | null> {
    const [row] = await this.database.all<{ code: string }>(
      'SELECT code FROM access_codes WHERE advertised_name = ?',
      [advertisedName],
    );
    return row ? hexToBytes(row.code) : null;
  }

  async keepAccessCode(advertisedName: string, code: Uint8Array): Promise<void> {
    await this.database.run('INSERT OR REPLACE INTO access_codes VALUES (?, ?)', [
      advertisedName,
      bytesToHex(code),
    ]);
  }

  private async write(sql: SqlConnection, computer: ReachedComputer): Promise<void> {
    const { bleId, advertisedName, ...identity } = computer;
    const firstName = identity.model.slice(0, MAX_NAME_LENGTH);
    await sql.run(
      `INSERT INTO computers (key, identity, name, advertised_name) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE
       SET identity = excluded.identity, advertised_name = excluded.advertised_name`,
      [identity.key, JSON.stringify(identity), firstName, advertisedName],
    );
    await sql.run('UPDATE devices SET ble_id = ? WHERE computer_key = ?', [bleId, identity.key]);
  }
}
