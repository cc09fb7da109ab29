import { describe, expect, it } from '@jest/globals';

import { rigWith } from '../../support/perdix';

async function fiveDives() {
  const rig = await rigWith(5);
  await rig.download();
  const ids = (await rig.store.dives.list()).map(({ id }) => id);
  return { ...rig, ids, list: rig.store.list };
}

describe('the note of exports', () => {
  it('counts only the dives asked about, and outlasts a Full Download', async () => {
    const { ids, list, download } = await fiveDives();
    expect(await list.exportCounts(ids)).toEqual({ neverExported: 5, unknown: 0 });
    await list.markExported([ids[0], ids[1], 'gone']);
    await download('full');
    expect(await list.exportCounts(ids.slice(1, 4))).toEqual({ neverExported: 2, unknown: 0 });
  });

  it('never calls a dive from before the note unexported', async () => {
    const { ids, list, sql } = await fiveDives();
    await sql.run('UPDATE dives SET was_exported = NULL WHERE id != ?', [ids[0]]);
    expect(await list.exportCounts(ids)).toEqual({ neverExported: 1, unknown: 4 });
    await list.markExported([ids[1]]);
    expect(await list.exportCounts(ids)).toEqual({ neverExported: 1, unknown: 3 });
  });
});
