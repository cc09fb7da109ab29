import type { ByteReader } from '@/wire/byteReader';
import { Ring } from '@/wire/ring';

import type { ProfilePlace, Rings } from '../atom/logbook';

export interface ReadCommand {
  code: number;
  /** Each read is aligned to its size. */
  size: number;
  /** What one step of the command's argument is worth, in bytes. */
  step: number;
  sumSize: 1 | 2;
}

const READ_16: ReadCommand = { code: 0xb1, size: 16, step: 16, sumSize: 1 };
const READ_128: ReadCommand = { code: 0xb4, size: 128, step: 16, sumSize: 2 };
const READ_256: ReadCommand = { code: 0xb8, size: 256, step: 16, sumSize: 2 };
const READ_FLASH: ReadCommand = { code: 0xf6, size: 256, step: 256, sumSize: 2 };

export interface Memory extends Rings {
  /** No larger one will do: on a Pro Plus 4, `READ_256` passes its sum but gives zeros. */
  mainRead: ReadCommand;
  /** Where the profiles have an address space of their own. */
  flashRead?: ReadCommand;
  pointerBits: number;
  /** How the version text ends, where that is fixed. */
  sizeText?: string;
}

/** By size: KiB of main memory, or MiB of flash. `m64p` is the Pro Plus 4's. */
// prettier-ignore
export const MEMORIES = {
  m64: { mainRead: READ_16, index: new Ring(0x240, 0xa40), entrySize: 8, profiles: new Ring(0xa40, 0xfe00), pointerBits: 12, sizeText: '512K' },
  m64p: { mainRead: READ_128, index: new Ring(0x3e0, 0xa40), entrySize: 8, profiles: new Ring(0xa40, 0xfe00), pointerBits: 12, sizeText: '512K' },
  m128: { mainRead: READ_16, index: new Ring(0x240, 0xa40), entrySize: 8, profiles: new Ring(0xa40, 0x1fe00), pointerBits: 13, sizeText: '1024' },
  m256: { mainRead: READ_256, index: new Ring(0x900, 0x1000), entrySize: 16, profiles: new Ring(0x1000, 0x3fe00), pointerBits: 14, sizeText: '2048' },
  flash4: { mainRead: READ_256, flashRead: READ_FLASH, index: new Ring(0x1000, 0x10000), entrySize: 16, profiles: new Ring(0, 0x400000), pointerBits: 14 },
  flash6: { mainRead: READ_256, flashRead: READ_FLASH, index: new Ring(0x2000, 0x10000), entrySize: 16, profiles: new Ring(0, 0x600000), pointerBits: 15 },
} satisfies Record<string, Memory>;

const PACKED_POINTER_BITS = 12;
const PAGE_SIZE = 16;

/** An entry numbers its profile's first and last unit, among bits that hold other things. */
export function locateProfile({ pointerBits, flashRead }: Memory, entry: ByteReader): ProfilePlace {
  const mask = (1 << pointerBits) - 1;
  const isPacked = pointerBits === PACKED_POINTER_BITS;
  const first = entry.u16le(isPacked ? 5 : 4) & mask;
  const last = (entry.u16le(6) >> (isPacked ? 4 : 0)) & mask;
  const unit = flashRead?.size ?? PAGE_SIZE;
  const place = { start: first * unit, end: (last + 1) * unit };
  if (!flashRead) return place;
  // Bit 12 is no part of the count.
  const lastPage = (entry.u16le(12) & 0x0fff) | ((entry.u16le(12) >> 13) << 12);
  return { ...place, mostBytes: (lastPage + 1) * PAGE_SIZE };
}
