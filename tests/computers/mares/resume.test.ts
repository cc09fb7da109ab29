import { describe, expect, it } from '@jest/globals';

import { createRig, toComputer } from '../../support/rig';
import { expectRecords, maresWith, SHORT } from './support';

/** A first download that ends with its link, about that many dives in. */
async function interrupted(computer, diveCount) {
  const rig = await createRig(computer);
  await rig.pair();
  rig.loseLinkAfterDives(diveCount);
  expect(await rig.download('smart')).toMatchObject({ state: 'failed' });
  await rig.restart();
  return rig;
}

describe.each(['Puck Pro', 'Genius', 'Sirius'])('mares: resuming on a %s', (product) => {
  it('takes as few requests to find its place after 60 dives as after 10', async () => {
    const costs = [];
    for (const done of [10, 60]) {
      const rig = await interrupted(maresWith(done + 3, product, { timeOutMin: 0 }), done);
      let writes = 0;
      rig.radio.interfere = (packet) => void (writes += Number(toComputer(packet)));
      await rig.download('smart');
      await expectRecords(rig);
      costs.push(writes);
    }
    expect(costs[1]).toBeLessThanOrEqual(costs[0] + 4);
  });

  it('misses nothing when dives have come and gone since', async () => {
    const rig = await interrupted(maresWith(14, product, { timeOutMin: 0 }), 9);
    const [removed] = rig.computer.dives.splice(9, 1);
    rig.goDiving(2, SHORT);
    expect(await rig.download('smart')).toMatchObject({ owedCount: 0, isUnfinished: false });
    await expectRecords(rig, [...rig.computer.dives, removed]);
  });

  it('names a dive that never arrives by its start', async () => {
    const rig = await createRig(maresWith(1, product).logDives(1, { durationSec: 600 }));
    await rig.pair();
    const isItsProfile = (log) => /> (read \d+ at A4\w\w|open 3000\/3) [^>]*$/.test(log);
    rig.radio.interfere = (packet) =>
      !toComputer(packet) && isItsProfile(rig.link.connectionLog()) ? 'drop' : undefined;
    expect(await rig.download()).toMatchObject({
      newCount: 1,
      failedStartTimes: ['2025-03-14T13:37:00'],
    });
  });
});
