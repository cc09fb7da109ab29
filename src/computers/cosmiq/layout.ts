// prettier-ignore
export const HEADER = {
  mode: 0x02, o2Pct: 0x03, surfaceMbar: 0x04,
  year: 0x06, day: 0x08, month: 0x09, minute: 0x0a, hour: 0x0b,
  duration: 0x0c, greatestMbar: 0x16, coldestTenthsC: 0x18,
  intervalSec: 0x1a, profileChecksum: 0x22, size: 0x24,
};
export const SAMPLE = { tenthsC: 0, mbar: 2, size: 4 };

/** What flash memory holds where nothing is written. */
export const ERASED = 0xff;
