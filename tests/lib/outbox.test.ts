import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { clearOldFiles, outbox } from '@/lib/outbox';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  const path = jest.requireActual('node:path');
  class Entry {
    constructor(parent, name) {
      this.name = name;
      this.uri = path.join(parent.uri, name);
    }
  }
  class Directory extends Entry {
    get exists() {
      return fs.existsSync(this.uri);
    }
    create = (options) => fs.mkdirSync(this.uri, { recursive: options?.intermediates });
    list = () => fs.readdirSync(this.uri).map((name) => new Directory(this, name));
    delete = () => fs.rmSync(this.uri, { recursive: true });
  }
  class File extends Entry {
    create = () => fs.writeFileSync(this.uri, '', { flag: 'wx' });
    open(mode) {
      const handle = fs.openSync(this.uri, mode);
      return {
        writeBytes: (bytes) => fs.writeSync(handle, bytes),
        close: () => fs.closeSync(handle),
      };
    }
  }
  const uri = fs.mkdtempSync(path.join(jest.requireActual('node:os').tmpdir(), 'cache-'));
  return { Directory, File, FileMode: { Truncate: 'w' }, Paths: { cache: { uri } } };
});

const XML = { mimeType: 'application/xml', uti: 'public.xml' };
const NOON = Date.UTC(2026, 5, 15, 12);
const HOUR_MS = 3_600_000;

const setClock = (hours) => jest.spyOn(Date, 'now').mockReturnValue(NOON + hours * HOUR_MS);
const folders = () => readdirSync(join(Paths.cache.uri, 'outbox'));
const keptNames = () =>
  folders().flatMap((folder) => readdirSync(join(Paths.cache.uri, 'outbox', folder)));

/** Gives the path that the share sheet got. */
async function shared(name, ...parts) {
  const file = outbox.create(name, XML);
  parts.forEach(file.append);
  await file.share();
  return shareAsync.mock.lastCall[0];
}

beforeEach(() => {
  mkdirSync(Paths.cache.uri, { recursive: true });
  setClock(0);
});
afterEach(() => rmSync(Paths.cache.uri, { recursive: true }));

describe('the outbox', () => {
  it('shares the text as UTF-8, under its name and type', async () => {
    const path = await shared('dives.uddf', 'Åsa ', '潜水 🐙');
    expect(basename(path)).toBe('dives.uddf');
    expect(readFileSync(path, 'utf8')).toBe('Åsa 潜水 🐙');
    expect(shareAsync).toHaveBeenLastCalledWith(path, {
      mimeType: 'application/xml',
      UTI: 'public.xml',
      dialogTitle: 'dives.uddf',
    });
  });

  it('never overwrites a file of the same name, even in the same millisecond', async () => {
    const paths = [await shared('dives.uddf', 'first'), await shared('dives.uddf', 'second')];
    expect(paths.map((path) => readFileSync(path, 'utf8'))).toEqual(['first', 'second']);
    expect(keptNames()).toEqual(['dives.uddf', 'dives.uddf']);
  });

  it('leaves nothing of a discarded file, and keeps the others', async () => {
    await shared('kept.uddf', 'whole');
    const before = folders();
    const file = outbox.create('dropped.uddf', XML);
    file.append('half');
    file.discard();
    expect(folders()).toEqual(before);
    expect(keptNames()).toEqual(['kept.uddf']);
  });

  it('clears files older than a day, when asked and when a file is made', async () => {
    await shared('first.uddf');
    setClock(23.9);
    await shared('second.uddf');
    expect(keptNames()).toEqual(['first.uddf', 'second.uddf']);
    setClock(24.1);
    clearOldFiles();
    expect(keptNames()).toEqual(['second.uddf']);
    setClock(48);
    await shared('third.uddf');
    expect(keptNames()).toEqual(['third.uddf']);
  });

  it('has nothing to clear before the first export', () => {
    clearOldFiles();
    expect(readdirSync(Paths.cache.uri)).toEqual([]);
  });
});
