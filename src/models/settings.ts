export type UnitSystem = 'metric' | 'imperial';
export type FileNaming = 'date' | 'date-and-computer';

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
