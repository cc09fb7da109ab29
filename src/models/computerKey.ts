export interface ComputerKeyParts {
  family: string;
  /** The model number, or something steadier where that can change with the firmware. */
  kind: string;
  serial: string;
}

/** What a computer's key was made of. */
export function readComputerKey(key: string): ComputerKeyParts {
  const [family, kind = '', ...serial] = key.split(':');
  return { family, kind, serial: serial.join(':') };
}
