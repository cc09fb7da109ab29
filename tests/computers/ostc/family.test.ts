import { describeFamily } from '../../support/familySuite';
import { ostc } from './ostcRig';

describeFamily('OSTC Plus behind u-blox', () => ostc(), { sweepDives: 1 });
describeFamily('OSTC 4 behind u-blox', () => ostc(0, { modelNumber: 67 }), { sweepDives: 1 });
// Telit's packets hold 20 bytes at any MTU, so the index alone is 205 of them.
describeFamily('OSTC Plus behind Telit', () => ostc(0, { radioModule: 'telit' }), {
  mtus: [23, 185],
  sweepStep: 7,
  sweepDives: 1,
});
