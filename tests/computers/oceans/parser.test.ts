import { describe, expect, it } from '@jest/globals';

import { asciiBytes } from '@/wire/bytes';

import { decodeDive, describeParser } from '../../support/parserSuite';

describeParser('oceans');

const USUAL = {
  log: 'divelog v1,10s/sample',
  opening: ' dive 4,0,32,1600000000',
  samples: ['  300,20,1', '  500,19,16384', '  400,19,16384'],
  closing: ' enddive 520,30',
  end: 'endlog',
};

function read(changes = {}, lineEnd = '\n') {
  const text = Object.values({ ...USUAL, ...changes })
    .flat()
    .join(lineEnd);
  return decodeDive('oceans', { bytes: asciiBytes(text + lineEnd), modelNumber: 0 });
}
const profile = (dive) => dive.samples.map(({ tSec, depthM }) => `${tSec}:${depthM}`).join(' ');

describe('oceans: lines', () => {
  it('reads the number, the gas and the wall time', () => {
    expect(read()).toMatchObject({
      number: 4,
      startTime: '2020-09-13T12:26:40',
      maxDepthM: 5.2,
      gases: [{ o2Pct: 32 }],
    });
  });

  it.each(['\r', '\r\n', '\n\n'])('takes %j as a line end', (lineEnd) => {
    expect(read({}, lineEnd)).toEqual(read());
  });

  it('takes 10 s as the interval of a record without its first line', () => {
    expect(read({ log: [] })).toEqual(read());
  });

  it('gives a garbled sample its time, and an unknown line none', () => {
    const samples = ['  300,20,1', '  5#0,19,0', ' buddy 1,2', '  400,19,0'];
    expect(profile(read({ samples }))).toBe('10:3 30:4');
  });

  it('gives a very long pause a sample at each end only', () => {
    const samples = ['  300,20,1', ' continue 250,50005', '  400,19,0'];
    expect(profile(read({ samples }))).toBe('10:3 20:0 50010:0 50020:2.5 50030:4');
    expect(profile(read({ samples: ['  300,20,1', ` continue 1,${'9'.repeat(400)}`] }))).toBe(
      '10:3',
    );
  });

  it.each([
    [{ opening: ' dive 4,7,32,1600000000' }, { mode: 'unknown', gases: [] }],
    [{ opening: ' dive 4,0,255,1600000000' }, { mode: 'oc', gases: [] }],
    [{ opening: ' dive 4,0,32,9999999999999' }, { isStartTimeGuessed: true }],
    [{ closing: ' enddive 5x0,30' }, { maxDepthM: 5 }],
    [{ closing: ' enddive 520' }, { rawDurationSec: 30 }],
    [{ log: 'divelog v1,0s/sample' }, { samples: [], maxDepthM: 5.2 }],
  ])('keeps a dive with %j', (changes, expected) => {
    expect(read(changes)).toMatchObject(expected);
  });

  it.each([
    [{ closing: [], end: [] }, /last line is missing/],
    [{ opening: ' dive 4,0' }, /garbled/],
    [{ log: 'divelog v2,10s/sample' }, /version is unknown/],
  ])('refuses a record with %j', (changes, cause) => {
    expect(() => read(changes)).toThrow(cause);
  });
});
