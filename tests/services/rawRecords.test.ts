import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, describe, expect, it, jest } from '@jest/globals';

import { Fault } from '@/models/fault';
import { wallClockAtOffset } from '@/models/wallClock';
import { writeRawRecords } from '@/services/export/rawRecords';

import { printDecoded, printLog } from '../../tools/probe/recordCommands';
import { exportContext, recordingOutbox } from '../support/exports';
import { changeParser, rigWith, storedDives } from '../support/perdix';
import { faultOf } from '../support/rig';
import { readUddf } from '../support/uddf';

const folder = mkdtempSync(join(tmpdir(), 'report-'));
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => void jest.restoreAllMocks());

async function reportOf(rig, choice) {
  const file = await writeRawRecords(exportContext(rig), choice);
  const text = file.parts.join('');
  const path = join(folder, file.name);
  writeFileSync(path, text);
  return { text, path, report: JSON.parse(text) };
}

function decodedByProbe(path) {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  printDecoded([path]);
  return log.mock.calls.map(([line]) => JSON.parse(line));
}

describe('a raw record report', () => {
  it("holds a dive's bytes and what parses them, but no name and no serial beside them", async () => {
    const rig = await rigWith(2);
    await rig.download();
    await rig.store.devices.rename(rig.device.id, 'Åsa');
    const [, dive] = await storedDives(rig);
    const { report } = await reportOf(rig, { diveId: dive.id });
    expect(report).toEqual({
      app: 'Exporter 1.2.3',
      parserVersion: rig.context.parserVersion,
      records: [
        {
          family: 'shearwater',
          modelNumber: 11,
          brand: 'Shearwater',
          model: 'Perdix 2',
          firmware: 'v102',
          assumedOffsetMin: null,
          fault: null,
          base64: Buffer.from(rig.computer.dives[1]).toString('base64'),
        },
      ],
    });
  });

  it("gives probe the diver's own dive, in the zone of the diver's phone", async () => {
    changeParser((dive, { assumeOffsetMin }) => ({
      ...dive,
      startTime: wallClockAtOffset(1e9, assumeOffsetMin(1e9)),
    }));
    const rig = await rigWith(1, { utcOffsetMin: 345 });
    await rig.download();
    const [{ id, startTime, maxDepthM, tanks }] = await storedDives(rig);
    const { path } = await reportOf(rig, { diveId: id });
    expect(decodedByProbe(path)).toMatchObject([{ startTime, maxDepthM, tanks }]);

    for (const format of ['uddf', 'subsurface'] as const) {
      const write = jest.spyOn(process.stdout, 'write').mockReturnValue(true);
      await printLog([path], format);
      const text = write.mock.calls.map(([part]) => part).join('');
      write.mockRestore();
      expect(readUddf(text).all('dive')).toHaveLength(1);
      expect(text).toContain('Shearwater Perdix 2');
    }
  });

  it('holds all the unreadable records of a computer, each with its fault', async () => {
    const rig = await rigWith(3);
    const parser = changeParser((dive) => {
      if (dive.number === 2) return dive;
      throw new Fault('bad-record', `No sense in ${dive.number}`);
    });
    await rig.download();
    const { path, report } = await reportOf(rig, { unreadableOf: rig.device.key });
    expect(report.records.map(({ fault }) => fault).sort()).toEqual([
      'No sense in 1',
      'No sense in 3',
    ]);
    parser.mockRestore();
    expect(
      decodedByProbe(path)
        .map(({ number }) => number)
        .sort(),
    ).toEqual([1, 3]);
  });

  it.each([{ diveId: 'gone' }, { unreadableOf: 'another' }])(
    'is not made for %j',
    async (choice) => {
      const outbox = recordingOutbox();
      const fault = await faultOf(writeRawRecords(exportContext(await rigWith(), outbox), choice));
      expect([fault.kind, outbox.files]).toEqual(['export-failed', []]);
    },
  );

  it('is discarded on a full disk', async () => {
    const rig = await rigWith(1);
    await rig.download();
    const [{ id }] = await storedDives(rig);
    const outbox = recordingOutbox(() => {
      throw new Error('ENOSPC');
    });
    const fault = await faultOf(writeRawRecords(exportContext(rig, outbox), { diveId: id }));
    expect([fault.kind, outbox.files]).toMatchObject(['storage-full', [{ isDiscarded: true }]]);
  });

  it('is told apart by probe from a file that is none', () => {
    writeFileSync(join(folder, 'dive.bin'), 'bytes');
    expect(decodedByProbe(join(folder, 'dive.bin'))).toEqual([
      { error: expect.stringMatching(/neither FAMILY:MODEL:FILE nor a raw record report/) },
    ]);
  });
});
