import { describe, expect, it } from '@jest/globals';

import { realNdl } from '@/models/ndl';
import { toProfile } from '@/models/profile';

import { samples } from '../support/samples';

const limits = (mode, ...recorded) =>
  realNdl(toProfile(samples(...recorded.map((ndlSec) => ({ ndlSec })))), mode);

describe('realNdl', () => {
  it('drops the first zeros and the marker for no limit, but keeps a limit that runs out', () => {
    expect(limits('oc', 0, 32_767, 0, 600, null, 0, 65_535, 32_766)).toEqual([
      null,
      null,
      null,
      600,
      null,
      0,
      null,
      32_766,
    ]);
  });

  it.each([
    ['gauge', [600]],
    ['freedive', [600]],
    ['oc', [0, 32_767]],
    ['oc', [null]],
  ])('finds none in %s with %j', (mode, recorded) => {
    expect(limits(mode, ...recorded)).toBeUndefined();
  });
});
