import type { ByteReader } from '@/wire/byteReader';
import { textOf } from '@/wire/bytes';

/** What to do with the values of each path. Paths leave out `sml.DeviceLog.`, and have no `+`. */
export interface Listeners {
  numbers: Map<string, (value: number) => void>;
  /** For texts, and for choices, which come in lower case. */
  texts: Map<string, (text: string) => void>;
}

export interface Field {
  /** Null for a text, which runs to the end of its item, and for an unknown format. */
  size: number | null;
  /** Null if nobody listens. */
  deliver: ((record: ByteReader, at: number, end: number) => void) | null;
  /** The numbers of a group's fields. */
  members: number[] | null;
}

interface NumberFormat {
  size: number;
  read(record: ByteReader, at: number): number;
}

const BYTE: NumberFormat = { size: 1, read: (record, at) => record.u8(at) };
const WORD: NumberFormat = { size: 2, read: (record, at) => record.u16le(at) };
const NUMBER_FORMATS = new Map<string, NumberFormat>([
  ['bool', BYTE],
  ['uint8', BYTE],
  ['int8', { size: 1, read: (record, at) => record.s8(at) }],
  ['uint16', WORD],
  ['duint16', WORD],
  ['int16', { size: 2, read: (record, at) => record.s16le(at) }],
  ['uint32', { size: 4, read: (record, at) => record.u32le(at) }],
  ['int32', { size: 4, read: (record, at) => record.s32le(at) }],
  ['float32', { size: 4, read: (record, at) => record.f32le(at) }],
]);

/** A file declares each field in lines of text. Numbers and choices change with the firmware. */
export function declare(text: string, listeners: Listeners): Field {
  const group = /^<GRP>(.*)/m.exec(text)?.[1];
  if (group !== undefined) {
    return { size: null, deliver: null, members: group.split(',').map(Number) };
  }
  // A `+` marks the field that starts a new element, and firmwares differ on where it goes.
  const path = /^<PTH>sml\.DeviceLog\.(.*)/m.exec(text)?.[1].replaceAll('+', '.') ?? '';
  const [, name = '', details = ''] = /^<FRM>(\w*)(.*)/m.exec(text) ?? [];
  if (name === 'utf8') return textField(listeners.texts.get(path));
  if (name === 'enum') return choiceField(details, listeners.texts.get(path));
  return numberField(NUMBER_FORMATS.get(name), details, listeners.numbers.get(path));
}

/** Up to a zero byte, or else to the end. */
export function textAt({ bytes }: ByteReader, at: number, end: number): string {
  const text = bytes.subarray(at, end);
  const length = text.indexOf(0);
  return textOf(length < 0 ? text : text.subarray(0, length));
}

function textField(listen?: (text: string) => void): Field {
  const deliver: Field['deliver'] = listen
    ? (record, at, end) => listen(textAt(record, at, end))
    : null;
  return { size: null, deliver, members: null };
}

function choiceField(details: string, listen?: (text: string) => void): Field {
  if (!listen) return { size: 1, deliver: null, members: null };
  const choices = new Map<number, string>();
  for (const choice of details.slice(1).toLowerCase().split(',')) {
    const [number, text] = choice.split('=');
    choices.set(Number(number), text);
  }
  return {
    size: 1,
    deliver: (record, at) => listen(choices.get(record.u8(at)) ?? ''),
    members: null,
  };
}

function numberField(
  format: NumberFormat | undefined,
  details: string,
  listen?: (value: number) => void,
): Field {
  if (!format || !listen) return { size: format?.size ?? null, deliver: null, members: null };
  const { size, read } = format;
  const noReading = Number(/nillable=(-?[\d.]+)/.exec(details)?.[1]);
  const deliver: Field['deliver'] = (record, at) => {
    const value = read(record, at);
    if (value !== noReading) listen(value);
  };
  return { size, deliver, members: null };
}
