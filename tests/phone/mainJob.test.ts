import { describe, expect, it } from '@jest/globals';

import { perdix, SHORT } from '../support/perdix';
import { readUddf } from '../support/uddf';
import { launchPhone } from './support/phone';

describe('the main job', () => {
  it('pairs, downloads each dive once, shares three of them and deletes them', async () => {
    const computer = perdix(3);
    const phone = await launchPhone([computer]);
    expect(phone.hasMadeManager).toBe(false);
    await phone.pair(/Perdix 2/, 'Main');
    await phone.download('Full', '3 new dives');
    await phone.tap('Close');
    phone.radio.dropLinks();
    computer.logDives(2, SHORT);
    await phone.download('Smart', '2 new dives');
    await phone.tap('Close');
    await phone.download('Full', '5 skipped');
    await phone.tap('Close');
    await phone.tap('Back');
    await phone.tap('Dives');

    await phone.tap('Select');
    for (const row of [0, 1, 3]) await phone.tapRow(row);
    await phone.tap('Export');
    await phone.tap('Export UDDF');
    const file = await phone.until(() => phone.shared[0]);
    expect(file).toMatchObject({
      name: expect.stringMatching(/^dives-\d{4}-\d\d-\d\d\.uddf$/),
      mimeType: 'application/xml',
      uti: 'public.xml',
    });
    expect(readUddf(file.text).all('dive')).toHaveLength(3);

    await phone.tap('Delete');
    await phone.sees('Delete 3 dives?');
    await phone.tap('Delete');
    await phone.until(() => phone.rows().length === 2);
    expect([phone.radio.violations, phone.wakeLocks.size]).toEqual([[], 0]);
  });

  it('shares the connection log after a failure, and after a success', async () => {
    const computer = perdix(3);
    const phone = await launchPhone([computer]);
    await phone.pair();
    phone.radio.interfere = () => (computer.sentDives.length === 2 ? 'lose-link' : undefined);
    await phone.download('Full', 'Download failed');
    await phone.tap('Share connection log');
    phone.radio.interfere = null;
    await phone.tap('Retry');
    await phone.sees('3 new dives');
    await phone.tap('Close');
    await phone.tap('Share connection log');
    const log = { name: 'connection-log.txt', mimeType: 'text/plain', uti: 'public.plain-text' };
    expect(phone.shared).toMatchObject([
      { ...log, text: expect.stringContaining('link-lost') },
      { ...log, text: expect.not.stringContaining('link-lost') },
    ]);
    expect(phone.shared[1].text).toContain('Shearwater Perdix 2, firmware');
  });
});
