export const FILE_NAMINGS = ['date', 'date-and-computer', 'range', 'range-and-computer'] as const;

/** A null unit follows the unit system. */
const CHOICES = {
  unitSystem: ['metric', 'imperial'],
  depthUnit: [null, 'm', 'ft'],
  tempUnit: [null, 'C', 'F'],
  pressureUnit: [null, 'bar', 'psi'],
  volumeUnit: [null, 'L', 'cuft'],
  fileNaming: FILE_NAMINGS,
} as const;

type Choices = { -readonly [Name in keyof typeof CHOICES]: (typeof CHOICES)[Name][number] };

export interface Settings extends Choices {
  appliedParserVersion: number;
}

export type FileNaming = Settings['fileNaming'];

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'metric',
  depthUnit: null,
  tempUnit: null,
  pressureUnit: null,
  volumeUnit: null,
  fileNaming: 'date',
  appliedParserVersion: 0,
};

export function isValidSetting(name: string, value: unknown): boolean {
  if (name === 'appliedParserVersion') return Number.isInteger(value) && Number(value) >= 0;
  const choices = new Map<string, readonly unknown[]>(Object.entries(CHOICES));
  return choices.get(name)?.includes(value) ?? false;
}
