import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { clearOldFiles, outbox, pickFolder } from '@/lib/outbox';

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
    delete = () => fs.rmSync(this.uri, { recursive: true });
  }
  class Directory extends Entry {
    static pickDirectoryAsync = jest.fn();
    createFile(name) {
      const file = new File(this, name);
      file.create();
      return file;
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    create = (options) => fs.mkdirSync(this.uri, { recursive: options?.intermediates });
    list = () => fs.readdirSync(this.uri).map((name) => new Directory(this, name));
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
  return { Directory, File, FileMode: { WriteOnly: 'r+' }, Paths: { cache: { uri } } };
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

describe('a picked folder', () => {
  const path = (name = '') => join(Paths.cache.uri, 'Logs', name);

  function picked() {
    const folder = new Directory(Paths.cache, 'Logs');
    folder.create();
    writeFileSync(path('dives.uddf'), 'last year');
    Directory.pickDirectoryAsync.mockResolvedValue(folder);
    return pickFolder();
  }

  it('gets the file under a free name, with no share sheet', async () => {
    shareAsync.mockClear();
    const file = (await picked()).create('dives.uddf', XML);
    file.append('this year');
    await file.share();
    expect(file.savedAs).toBe('dives (2).uddf');
    expect(readFileSync(path(file.savedAs), 'utf8')).toBe('this year');
    expect(readFileSync(path('dives.uddf'), 'utf8')).toBe('last year');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('is left as it was by a discarded file', async () => {
    const file = (await picked()).create('dives.uddf', XML);
    file.append('half');
    file.discard();
    expect(readdirSync(path())).toEqual(['dives.uddf']);
  });

  it.each(['The file picker was cancelled by the user', 'File picking was cancelled by the user'])(
    'takes "%s" for a cancel',
    async (message) => {
      Directory.pickDirectoryAsync.mockRejectedValue(new Error(message));
      await expect(pickFolder()).rejects.toMatchObject({ kind: 'cancelled' });
    },
  );
});
