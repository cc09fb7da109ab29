import { describe, expect, it, jest } from '@jest/globals';

import { perdix } from '../support/perdix';
import { AIR, samples } from '../support/samples';
import { launchPhone } from './support/phone';

/** Downloads two dives that the parser reads with these changes, and opens one. */
async function openDive(changes = {}, before = async (_phone) => {}) {
  const phone = await launchPhone([perdix(2)]);
  const { shearwater } = jest.requireActual<any>('@/computers/shearwater');
  const { parse } = shearwater;
  jest
    .spyOn(shearwater, 'parse')
    .mockImplementation((...record) => ({ ...parse(...record), ...changes }));
  await before(phone);
  await phone.fillList(2);
  await phone.tapRow(0);
  await phone.sees('Max depth');
  return phone;
}

async function chooseImperial(phone) {
  for (const name of ['Settings', 'Unit system', 'Imperial']) await phone.tap(name);
}

describe("a dive's screen", () => {
  const tanks = [
    { index: 0, volumeL: 11.1, workingBar: 206.84 },
    { index: 1, volumeL: 12 },
  ];

  it.each([
    ['metric', undefined, ['11.1 L, rated 207 bar', '12.0 L water volume']],
    ['imperial', chooseImperial, ['80 cu ft at 3000 psi', '0.42 cu ft water volume']],
  ])("gives a tank's size as a diver means it, in %s", async (system, choose, sizes) => {
    const phone = await openDive({ tanks }, choose);
    expect(sizes.filter(phone.shows)).toEqual(sizes);
    expect(phone.shows('This date may be wrong')).toBe(false);
  });

  it('says that a date was moved, and that a gas is unknown', async () => {
    const phone = await openDive({
      isStartTimeGuessed: true,
      gases: [AIR, { o2Pct: 80, hePct: 80 }],
      samples: samples({ gasIndex: 0 }, { gasIndex: 1 }),
    });
    expect(phone.shows('This date may be wrong')).toBe(true);
    expect(phone.shows('Unknown gas')).toBe(true);
  });

  it('says that a dive is damaged beyond repair, and still deletes it', async () => {
    const phone = await launchPhone([perdix(2)]);
    await phone.fillList(2);
    const { dives, records } = jest.requireActual<any>('@/setup').app().store;
    jest.spyOn(dives, 'profile').mockResolvedValue(null);
    jest.spyOn(records, 'get').mockResolvedValue(null);
    await phone.tapRow(0);
    await phone.sees('This dive is damaged on the phone');
    expect(phone.shows('Share raw record')).toBe(true);
    await phone.tap('Delete');
    await phone.sees(/^Delete .*\?$/);
    await phone.tap('Delete');
    await phone.until(() => phone.rows().length === 1);
  });

  it('offers no gas, deco model or CNS for a freedive', async () => {
    const phone = await openDive({ mode: 'freedive' });
    expect(['Freedive', 'Gas mixes', 'Deco model', 'CNS'].filter(phone.shows)).toEqual([
      'Freedive',
    ]);
  });
});

describe('a setting that cannot be saved', () => {
  it('is reported as that, and stays as it was', async () => {
    const phone = await launchPhone();
    phone.onSql = (source) => {
      if (/INTO settings/i.test(source)) throw new Error('disk I/O error');
    };
    await chooseImperial(phone);
    await phone.sees('The setting was not saved');
    await phone.tap('Close');
    await phone.sees('Metric default');
  });
});
