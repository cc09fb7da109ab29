import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { hex, isFilledWith } from '@/wire/bytes';

export const ROW_SIZE = 32;
export const ROW = { scuba: 0x01, freedive: 0x02, avelo: 0x03, event: 0x30, pressures: 0xe1 };
export const DEFAULT_INTERVAL_MS = 10_000;
export const DECO_MODEL = { buhlmann: 0, vpm: 1, vpmWithSurfacingGf: 2, dciem: 3 };

const FINAL_ROW = 0xff;
const OPENING_ROWS = [0x10, 0x11, 0x12, 0x13, 0x14];
const CLOSING_ROW = 0x20;
const LEGACY_BLOCK = 128;
const LEGACY_MARK = { opening: 0xffff, closing: 0xfffe, final: 0xfffd };

/** The row and offset in a native record, then the offset in a legacy block if it has the field. */
type Place = readonly [row: number, offset: number, legacyOffset?: number];

export const FIELDS = {
  number: [0x10, 2, 2],
  gfLow: [0x10, 4, 4],
  gfHigh: [0x10, 5, 5],
  units: [0x10, 8, 8],
  startTime: [0x10, 12, 12],
  oxygen: [0x10, 20, 20],
  firstHelium: [0x10, 30, 30],
  moreHelium: [0x11, 1, 32],
  surfacePressure: [0x11, 16, 47],
  decoModel: [0x12, 18, 67],
  vpmConservatism: [0x12, 19, 68],
  density: [0x13, 3, 83],
  vpmSurfacingGf: [0x13, 5, 85],
  calibratedCells: [0x13, 6, 86],
  cellFactors: [0x13, 7, 87],
  mode: [0x14, 1, 112],
  logVersion: [0x14, 16, 127],
  gasesOn: [0x14, 17],
  pressureMode: [0x14, 28],
  gasTimeTanks: [0x14, 29],
  interval: [0x15, 23],
  zoneMinutes: [0x15, 26],
  summerHours: [0x15, 30],
  tankName1: [0x16, 20],
  tankName2: [0x16, 23],
  tankName3: [0x17, 2],
  tankName4: [0x17, 12],
  maxDepth: [CLOSING_ROW, 4, 4],
  duration: [CLOSING_ROW, 6, 6],
  checkByte: [FINAL_ROW, 9],
  model: [FINAL_ROW, 13, 13],
} as const satisfies Record<string, Place>;

export type Field = keyof typeof FIELDS;

/** Finds the fields and the sample rows of a record, in either layout. */
export class Layout {
  readonly bytes: ByteReader;
  readonly isLegacy: boolean;
  /** Where each row of the profile starts. A legacy sample starts one early, for its lack of a type. */
  readonly profileRows: number[] = [];
  /** Where the row of each type starts, or the legacy block that stands for it. */
  private readonly rows = new Map<number, number>();

  constructor(record: Uint8Array) {
    this.bytes = new ByteReader(record, 'record');
    this.isLegacy = this.bytes.u16be(0) === LEGACY_MARK.opening;
    if (this.isLegacy) this.findLegacyParts();
    else this.findNativeRows();
  }

  has(field: Field): boolean {
    const [row, , legacyOffset]: Place = FIELDS[field];
    return this.rows.has(row) && (!this.isLegacy || legacyOffset !== undefined);
  }

  at(field: Field): number {
    const [row, offset, legacyOffset]: Place = FIELDS[field];
    return (this.rows.get(row) ?? NaN) + (this.isLegacy ? (legacyOffset ?? NaN) : offset);
  }

  u8(field: Field, skip = 0): number {
    return this.bytes.u8(this.at(field) + skip);
  }

  u16(field: Field, skip = 0): number {
    return this.bytes.u16be(this.at(field) + skip);
  }

  typeOf(row: number): number {
    return this.isLegacy ? ROW.scuba : this.bytes.u8(row);
  }

  private findNativeRows(): void {
    const profileTypes = Object.values(ROW);
    const { bytes } = this.bytes;
    for (let row = 0, last = bytes.length - ROW_SIZE; row <= last; row += ROW_SIZE) {
      const type = bytes[row];
      if (type === ROW.scuba || profileTypes.includes(type)) this.profileRows.push(row);
      else this.rows.set(type, row);
    }
    const missing = OPENING_ROWS.find((type) => !this.rows.has(type));
    if (missing !== undefined) {
      throw new Fault('bad-record', `The record is incomplete: it lacks row ${hex(missing)}`);
    }
  }

  private findLegacyParts(): void {
    const closing = this.bytes.length - 2 * LEGACY_BLOCK;
    if (closing < LEGACY_BLOCK) throw new Fault('bad-record', 'The record is too short for a dive');
    const final = closing + LEGACY_BLOCK;
    for (const type of OPENING_ROWS) this.rows.set(type, 0);
    // With neither mark, what lies there is not believed, and the samples must tell the dive.
    if (
      this.bytes.u16be(closing) === LEGACY_MARK.closing ||
      this.bytes.u16be(final) === LEGACY_MARK.final
    ) {
      this.rows.set(CLOSING_ROW, closing).set(FINAL_ROW, final);
    }
    for (let row = LEGACY_BLOCK; row + ROW_SIZE <= closing; row += ROW_SIZE) {
      if (!isFilledWith(this.bytes.slice(row, ROW_SIZE), 0)) this.profileRows.push(row - 1);
    }
  }
}
