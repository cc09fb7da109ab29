export type UnitSystem = 'metric' | 'imperial';

export const FILE_NAMINGS = ['date', 'date-and-computer', 'range', 'range-and-computer'] as const;
export type FileNaming = (typeof FILE_NAMINGS)[number];

/** A null unit follows the unit system. */
export interface Settings {
  unitSystem: UnitSystem;
  depthUnit: 'm' | 'ft' | null;
  tempUnit: 'C' | 'F' | null;
  pressureUnit: 'bar' | 'psi' | null;
  volumeUnit: 'L' | 'cuft' | null;
  fileNaming: FileNaming;
  appliedParserVersion: number;
}

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'metric',
  depthUnit: null,
  tempUnit: null,
  pressureUnit: null,
  volumeUnit: null,
  fileNaming: 'date',
  appliedParserVersion: 0,
};
