import type { ComputerMemory, ReachedComputer } from '@/computers/diveComputerLink';
import {
  cleanDeviceName,
  freeName,
  nameProblem,
  type Device,
  type Identity,
} from '@/models/device';
import { Fault } from '@/models/fault';
import type { SqlConnection } from '@/models/sql';
import { bytesToHex, hexToBytes } from '@/wire/bytes';

import type { Database } from './database';
import { identityToShow, readIdentity } from './storedValues';

type DeviceRow = Omit<Device, keyof Identity> & { key: string; identity: string };

// A device that was removed and added again has dives from before its own first download.
const SELECT_DEVICES = `
  SELECT id, key, identity, name AS customName, ble_id AS bleId, advertised_name AS advertisedName,
    last_fingerprint AS lastFingerprint, created_at AS createdAt,
    coalesce(last_download_at, (SELECT max(downloaded_at) FROM dives WHERE device_id = devices.id))
      AS lastDownloadAt,
    (SELECT count(*) FROM dives WHERE device_id = devices.id) AS diveCount
  FROM devices JOIN computers ON key = computer_key`;

function toDevice({ key, identity, ...row }: DeviceRow): Device {
  return { ...identityToShow(key, identity), ...row };
}

type Reader = Pick<SqlConnection, 'all'>;

async function namesOfOthers(sql: Reader, key: string): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(
    'SELECT name FROM devices JOIN computers ON key = computer_key WHERE key != ?',
    [key],
  );
  return rows.map(({ name }) => name);
}

async function nameFor(sql: Reader, { key, model }: Identity): Promise<string> {
  const [known] = await sql.all<{ name: string }>('SELECT name FROM computers WHERE key = ?', [
    key,
  ]);
  // A name from before names were checked can be invisible.
  const wanted = known && !nameProblem(known.name, []) ? known.name : model;
  return freeName(wanted, await namesOfOthers(sql, key));
}

async function setName(sql: SqlConnection, key: string, name: string): Promise<void> {
  const clean = cleanDeviceName(name, await namesOfOthers(sql, key));
  await sql.run('UPDATE computers SET name = ? WHERE key = ?', [clean, key]);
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
  add(
    computer: ReachedComputer,
    now: string,
    name?: string,
  ): Promise<{ device: Device; isNew: boolean }> {
    return this.database.transaction(async (sql) => {
      await this.write(sql, computer);
      const id = this.newId();
      const added = await sql.run(
        `INSERT INTO devices (id, computer_key, ble_id, created_at) VALUES (?, ?, ?, ?)
         ON CONFLICT DO NOTHING`,
        [id, computer.key, computer.bleId, now],
      );
      if (added) {
        await setName(sql, computer.key, name ?? (await nameFor(sql, computer)));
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

  /** What to call a computer that is being added: its earlier name, or else its model's. */
  nameFor(computer: ReachedComputer): Promise<string> {
    return nameFor(this.database, computer);
  }

  rename(id: string, name: string): Promise<void> {
    return this.database.transaction(async (sql) => {
      const [device] = await sql.all<{ key: string }>(
        'SELECT computer_key AS key FROM devices WHERE id = ?',
        [id],
      );
      if (device) await setName(sql, device.key, name);
    });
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

  /** A phone can report a name cut short, so a longer one that begins the same counts too. */
  async identitiesNamed(advertisedName: string): Promise<Identity[]> {
    const rows = await this.database.all<{ identity: string }>(
      'SELECT identity FROM computers WHERE instr(advertised_name, ?) = 1',
      [advertisedName],
    );
    return rows.flatMap((row) => readIdentity(row.identity) ?? []);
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

  /** For a computer that was met but not added. A saved namesake keeps its code. */
  async forgetAccessCode(advertisedName: string): Promise<void> {
    await this.database.run(
      `DELETE FROM access_codes WHERE advertised_name = ? AND advertised_name NOT IN
         (SELECT advertised_name FROM devices JOIN computers ON key = computer_key)`,
      [advertisedName],
    );
  }

  private async write(sql: SqlConnection, computer: ReachedComputer): Promise<void> {
    const { bleId, advertisedName, ...identity } = computer;
    await sql.run(
      `INSERT INTO computers (key, identity, name, advertised_name) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE
       SET identity = excluded.identity, advertised_name = excluded.advertised_name`,
      [identity.key, JSON.stringify(identity), identity.model, advertisedName],
    );
    await sql.run('UPDATE devices SET ble_id = ? WHERE computer_key = ?', [bleId, identity.key]);
  }
}
