import { describe, expect, it } from '@jest/globals';
import { fromByteArray } from 'base64-js';

import { parserVersion } from '@/config/parserVersion.json';

import { perdix } from '../support/perdix';
import { launchPhone } from './support/phone';

const WARNING = /holds the whole dive.*serial and a position/;

describe('Share raw record', () => {
  it('warns first, and shares an unreadable record or a dive only on a yes', async () => {
    const computer = perdix(2);
    // All but the opening block, which the computer's index is made from.
    computer.dives[0].fill(0x01, 32, -160);
    const phone = await launchPhone([computer]);
    await phone.pair();
    expect(phone.shows('Share raw record')).toBe(false);
    await phone.download('Full', '1 unreadable');
    await phone.tap('Close');
    await phone.tap('Share raw record');
    await phone.sees(WARNING);
    await phone.tap('Cancel');
    expect(phone.shared).toEqual([]);
    await phone.tap('Share raw record');
    await phone.tap('Share');

    await phone.tap('Back');
    await phone.tap('Dives');
    await phone.tapRow(0);
    await phone.tap('Share raw record');
    await phone.sees(WARNING);
    await phone.tap('Share');
    await phone.until(() => phone.shared.length === 2);
    expect(phone.shared.map((file) => ({ ...file, text: JSON.parse(file.text) }))).toMatchObject(
      computer.dives.map((bytes) => ({
        name: 'raw-record-shearwater.json',
        mimeType: 'application/json',
        uti: 'public.json',
        text: {
          parserVersion,
          records: [{ family: 'shearwater', model: 'Perdix 2', base64: fromByteArray(bytes) }],
        },
      })),
    );
  });
});
