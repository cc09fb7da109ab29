import { describe, expect, it, jest } from '@jest/globals';

import { cancelled } from '@/models/fault';
import { writeUddf } from '@/services/uddf/writeUddf';

import { samples } from '../../support/samples';
import { readUddf } from '../../support/uddf';
import { exported, jobFor, textOf } from './exporting';

describe('writeUddf', () => {
  it('names its generator', async () => {
    const { children } = (await exported({})).one('generator');
    expect(children.map(({ text }) => text)).toEqual([
      'Exporter',
      'converter',
      '1.2.3',
      '2025-03-20T18:00:00+02:00',
    ]);
  });

  it('writes dive by dive, reading each profile once', async () => {
    const { job, writes } = jobFor([{}, {}, {}]);
    const profileOf = jest.fn(job.profileOf);
    await writeUddf({ ...job, profileOf });
    expect(writes.map(({ divesWritten }) => divesWritten)).toEqual([0, 1, 2, 3, 3]);
    expect(writes.map(({ text }) => text.split('<dive ').length - 1)).toEqual([0, 1, 1, 1, 0]);
    expect(profileOf).toHaveBeenCalledTimes(3);
  });

  it('stops when a write throws', async () => {
    const { job } = jobFor([{}, {}, {}]);
    const write = jest.fn(async (_: string, divesWritten: number) => {
      if (divesWritten === 1) throw cancelled();
    });
    await expect(writeUddf({ ...job, write })).rejects.toMatchObject({ kind: 'cancelled' });
    expect(write).toHaveBeenCalledTimes(2);
  });

  it('leaves out a dive without a profile, and every link to it', async () => {
    const { job, writes } = jobFor([{ gfLow: 30 }, { gfLow: 40 }, {}]);
    const profileOf = async (dive) => (dive.id === '0' ? null : job.profileOf(dive));
    expect(await writeUddf({ ...job, profileOf })).toEqual(new Set(['1', '2']));
    const file = readUddf(writes.map(({ text }) => text).join(''));
    expect(file.all('dive')).toHaveLength(2);
    expect(file.texts('decomodel')).toEqual(['GF low 40']);
  });

  it('refuses to finish a file of no dives', async () => {
    await expect(writeUddf(jobFor([]).job)).rejects.toMatchObject({ kind: 'export-failed' });
  });

  it('says in the notes that a start time is guessed', async () => {
    expect(await textOf([{}])).not.toContain('guessed');
    expect(await textOf([{ isStartTimeGuessed: true }])).toContain('Start time: guessed');
  });

  it('puts each waypoint on one line', async () => {
    const text = await textOf([{ samples: samples({ events: ['two\nlines'] }, {}) }]);
    expect(text.match(/^ +<waypoint>.*<\/waypoint>$/gm)).toHaveLength(2);
  });

  it('keeps text as text, less what XML forbids', async () => {
    const name = '<a>&amp; "b" ]]>\t\r\n🐙\u0000\u001f\ud800x\udc00\ufffe\uffff';
    const file = await exported({ source: { name } });
    expect(file.one('divecomputer/name').text).toBe('<a>&amp; "b" ]]>\t\r\n🐙x');
  });

  it('has the namespace that the schema demands', async () => {
    expect((await exported({})).attributes).toEqual({
      xmlns: 'http://www.streit.cc/uddf/3.2/',
      version: '3.2.3',
    });
  });
});
