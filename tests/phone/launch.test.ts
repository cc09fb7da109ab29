import { describe, it } from '@jest/globals';

import { launchPhone } from './support/phone';

describe('the launch', () => {
  it('goes on when a full disk stops the update of the dives, and says so', async () => {
    const phone = await launchPhone([], {
      prepare(prepared) {
        prepared.onSql = (source) => {
          if (source.includes('INTO settings')) throw new Error('database or disk is full');
        };
      },
    });
    await phone.sees('Some dives are not updated yet');
  });
});
