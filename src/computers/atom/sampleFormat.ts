/** Reads one quantity from the sample at that offset. */
export type Field = (bytes: Uint8Array, sampleAt: number) => number;

/** Bits `low` to `high` of the little-endian word at `offset`, each step being worth `unit`. */
export function bits(offset: number, low: number, high: number, unit = 1): Field {
  const mask = (1 << (high - low + 1)) - 1;
  return (bytes, at) =>
    (((bytes[at + offset] | (bytes[at + offset + 1] << 8)) >> low) & mask) * unit;
}

/** The computers record in imperial units, whatever their screens show. */
export interface SampleFormat {
  size: number;
  depthFt: Field;
  tempF: Field;
  /** True where `tempF` is the change since the sample before. */
  isTempAStep?: boolean;
  stopDepthFt: Field;
  /** Holds while the stop depth is 0. */
  ndlMin: Field;
  /** Holds while it is not. */
  stopMin: Field;
  pressurePsi?: Field;
  ppo2Bar?: Field;
  cnsPct?: Field;
  ttsMin?: Field;
  bookmark?: Field;
  /** From 1. It names the gas as well. */
  tankNumber?: Field;
  /** The time under water, where samples carry it. */
  stampSec?: Field;
}
