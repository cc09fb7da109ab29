/** Every way a job can fail. The locale file tells the diver what to do about each. */
export type FaultKind =
  // The phone
  | 'bluetooth-off'
  | 'bluetooth-unsupported'
  | 'permission-denied'
  | 'location-off'
  | 'scan-failed'
  | 'storage-full'
  | 'storage-failed'
  | 'database-too-new'
  | 'export-failed'
  // Reaching the computer
  | 'connect-failed'
  | 'stale-pairing'
  | 'service-missing'
  | 'mtu-too-small'
  | 'pin-rejected'
  | 'wrong-computer'
  | 'unsupported-model'
  // Talking to it
  | 'link-lost'
  | 'no-answer'
  | 'bad-reply'
  | 'refused'
  | 'battery-low'
  // One dive
  | 'dive-gone'
  | 'dive-damaged'
  | 'all-dives-refused'
  | 'bad-record'
  // The clock
  | 'clock-refused'
  | 'clock-unknown'
  | 'clock-unsupported'
  // The diver
  | 'bad-name'
  | 'busy'
  | 'cancelled'
  | 'unexpected';

/** The message goes into the connection log: keep access codes and dive contents out of it. */
export class Fault extends Error {
  readonly kind: FaultKind;

  constructor(kind: FaultKind, message: string) {
    super(message);
    this.name = 'Fault';
    this.kind = kind;
  }
}

export function isFault(error: unknown, ...kinds: FaultKind[]): boolean {
  return error instanceof Fault && kinds.includes(error.kind);
}

/** Whether reading a record ends without a `bad-record`. */
export function readsCleanly(read: () => unknown): boolean {
  try {
    read();
    return true;
  } catch (error) {
    if (isFault(error, 'bad-record')) return false;
    throw error;
  }
}

export function toFault(error: unknown, kind: FaultKind = 'unexpected'): Fault {
  if (error instanceof Fault) return error;
  return new Fault(kind, error instanceof Error ? error.message : String(error));
}

/** For errors from SQLite and the file system, which name a full disk only in their text. */
export function toStorageFault(error: unknown, otherwise: FaultKind): Fault {
  const full = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i;
  return toFault(error, full.test(String(error)) ? 'storage-full' : otherwise);
}

export function cancelled(): Fault {
  return new Fault('cancelled', 'Cancelled');
}

export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw cancelled();
}
