import { describe, expect, it } from '@jest/globals';

import { perdix } from '../support/perdix';
import { launchPhone } from './support/phone';

describe('the main job', () => {
  it.each([1, 2, 3])('downloads', async () => {
    const phone = await launchPhone([perdix(3)]);
    await phone.fillList(3);
    expect(phone.radio.violations).toEqual([]);
  });
});
