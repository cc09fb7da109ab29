import type { DiveMode } from '@/models/sample';

import { bits, type SampleFormat } from '../atom/sampleFormat';

export const FEET_PER_DEPTH_STEP = 0.1;
export const FAHRENHEIT_PER_STEP = 0.1;

/** Each mode has a gas table of its own, or none. */
export interface ModeLayout {
  mode: DiveMode;
  gases?: { count: number; oxygenAt: number; heliumAt?: number };
}

export interface RecordLayout {
  /** With the index entry. */
  headSize: number;
  footSize: number;
  modeAt: number;
  waterAt?: number;
  /** The low one, then the high one. */
  gradientFactorsAt?: number;
  /** In the foot. */
  summary?: { durationAt: number; minTempAt: number; maxTempAt: number };
  intervalAt: number;
  pressureMarkAt?: number;
  /** An oxygen value that means air, as 0 does. */
  airAlias?: number;
  /** By the number in the record. */
  modes: readonly ModeLayout[];
  unknownMode: ModeLayout;
  format: SampleFormat;
}

const SAMPLE_FIELDS: Omit<SampleFormat, 'size'> = {
  depthFt: bits(2, 0, 15, FEET_PER_DEPTH_STEP),
  ndlMin: bits(4, 0, 15),
  stopMin: bits(6, 0, 15),
  stopDepthFt: bits(8, 0, 7),
  tempF: bits(10, 0, 15, FAHRENHEIT_PER_STEP),
};

const I330R_GASES = { count: 3, oxygenAt: 80 };

export const I330R_RECORD: RecordLayout = {
  headSize: 144,
  footSize: 48,
  modeAt: 2,
  waterAt: 78,
  intervalAt: 100,
  airAlias: 20,
  modes: [
    { mode: 'oc', gases: I330R_GASES },
    { mode: 'gauge', gases: I330R_GASES },
    { mode: 'freedive' },
  ],
  unknownMode: { mode: 'unknown', gases: I330R_GASES },
  format: { ...SAMPLE_FIELDS, size: 16, ppo2Bar: bits(9, 0, 7, 0.01) },
};

export const DSX_RECORD: RecordLayout = {
  headSize: 768,
  footSize: 64,
  modeAt: 45,
  gradientFactorsAt: 624,
  summary: { durationAt: 8, minTempAt: 16, maxTempAt: 18 },
  intervalAt: 548,
  pressureMarkAt: 762,
  modes: [
    { mode: 'ccr', gases: { count: 6, oxygenAt: 649, heliumAt: 697 } },
    { mode: 'oc', gases: { count: 6, oxygenAt: 665, heliumAt: 713 } },
    // Sidemount, and then sidemount gauge.
    { mode: 'oc', gases: { count: 6, oxygenAt: 681, heliumAt: 729 } },
    { mode: 'gauge' },
    { mode: 'gauge' },
  ],
  unknownMode: { mode: 'unknown' },
  format: {
    ...SAMPLE_FIELDS,
    size: 32,
    tankNumber: bits(0, 4, 7),
    ppo2Bar: bits(12, 0, 15, 0.01),
    pressurePsi: bits(14, 0, 15),
    cnsPct: bits(16, 0, 7),
    ttsMin: bits(19, 0, 7),
  },
};
