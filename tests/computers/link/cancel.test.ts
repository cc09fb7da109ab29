import { describe, expect, it } from '@jest/globals';

import { pairedRig, rigWith } from '../../support/perdix';
import { faultOf } from '../../support/rig';

function cancelIn({ timer }, ms) {
  const cancel = new AbortController();
  timer.after(ms, () => cancel.abort());
  return cancel.signal;
}

async function outOfRange() {
  const rig = await pairedRig(1);
  rig.radio.wakesComputers = rig.computer.isAwake = false;
  return rig;
}

describe('link: cancelling', () => {
  it.each(['connect', 'readStatus', 'writeClock'])('ends the search of %s at once', async (job) => {
    const rig = await outOfRange();
    const fault = await faultOf(rig.link[job](rig.device, cancelIn(rig, 500)));
    expect([fault.kind, rig.timer.now()]).toEqual(['cancelled', 500]);
  });

  it('ends a download at once that waits behind a Set Time', async () => {
    const rig = await outOfRange();
    const setting = faultOf(rig.link.writeClock(rig.device));
    const { state } = await rig.download('full', { signal: cancelIn(rig, 500) });
    expect([state, rig.timer.now()]).toEqual(['cancelled', 500]);
    expect((await setting).kind).toBe('connect-failed');
  });

  it('leaves the jobs before and behind a cancelled one in order, on one link', async () => {
    const rig = await rigWith(2);
    await rig.pair();
    const [link] = rig.radio.openLinks;
    rig.radio.latencyMs = 300;
    const ended = [];
    const note = (name, job) => job.catch(() => null).then(() => ended.push(name));
    await Promise.all([
      note('first', rig.link.readStatus(rig.device)),
      note('cancelled', rig.link.writeClock(rig.device, cancelIn(rig, 100))),
      note('last', rig.link.connect(rig.device)),
    ]);
    expect(ended).toEqual(['cancelled', 'first', 'last']);
    expect([rig.radio.openLinks, rig.computer.clockShiftMs]).toEqual([[link], null]);
  });

  it('does not claim that nothing changed once the time is on its way', async () => {
    const rig = await rigWith();
    await rig.pair();
    rig.radio.latencyMs = 300;
    const fault = await faultOf(rig.link.writeClock(rig.device, cancelIn(rig, 100)));
    expect(fault.kind).toBe('clock-unknown');
  });

  it('keeps the link when Device Info is closed in mid-read', async () => {
    const rig = await rigWith();
    await rig.pair();
    await rig.timer.advance(10_000);
    rig.radio.latencyMs = 300;
    await rig.link.readStatus(rig.device, cancelIn(rig, 100));
    expect(rig.radio.openLinks).toHaveLength(1);
  });
});
