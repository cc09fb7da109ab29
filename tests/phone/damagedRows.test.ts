import { describe, expect, it, jest } from '@jest/globals';

import { perdix } from '../support/perdix';
import { readUddf } from '../support/uddf';
import { launchPhone } from './support/phone';

/** Three dives, all ticked, after these statements have changed the database. */
async function selectAllAfter(...statements) {
  const phone = await launchPhone([perdix(3)]);
  await phone.fillList(3);
  const { database } = jest.requireActual<any>('@/setup').app().store.dives;
  for (const statement of statements) await database.run(statement);
  await phone.tap('Select');
  await phone.tap('Select All');
  return phone;
}

describe('select mode', () => {
  it('exports the rest around a dive that is beyond repair, and names it', async () => {
    const oldest = 'WHERE dive_id = (SELECT id FROM dives WHERE number = 1)';
    const phone = await selectAllAfter(
      `UPDATE dive_samples SET packed = '{' ${oldest}`,
      `UPDATE dive_records SET raw_blob = 'AAAA' ${oldest}`,
    );
    await phone.tap('Export');
    await phone.tap('Export for Subsurface');
    await phone.sees('1 dive is not in the file');
    await phone.sees(/2025-03-14 09:30 · /);
    await phone.tap('Export');
    await phone.tap('Export UDDF');
    const [subsurface, uddf] = await phone.until(() => phone.shared[1] && phone.shared);
    expect(subsurface.name).toMatch(/\.ssrf$/);
    expect(subsurface.text.match(/<dive /g)).toHaveLength(2);
    expect(readUddf(uddf.text).all('dive')).toHaveLength(2);
  });

  it('does not claim that a dive from before exports were noted was never exported', async () => {
    const phone = await selectAllAfter('UPDATE dives SET was_exported = NULL WHERE number < 3');
    await phone.tap('Delete');
    await phone.sees(/^1 of them .*never.* 2 of them .*may not be in any export/);
  });
});
