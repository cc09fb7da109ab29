import type { ByteReader } from '@/wire/byteReader';

import { declare, textAt, type Field, type Listeners } from './declarations';

const DECLARATION = 0;
// In place of an item's number or length: a wider one follows.
const WIDE = 0xff;

/** Hands each value to its path's listener, in the file's order. Gives false if the file is cut. */
export function readItems(record: ByteReader, from: number, listeners: Listeners): boolean {
  const { bytes } = record;
  const fields = new Map<number, Field>();
  for (let at = from; at < bytes.length;) {
    const lengthAt = at + (bytes[at] === WIDE ? 3 : 1);
    const valueAt = lengthAt + (bytes[lengthAt] === WIDE ? 5 : 1);
    if (valueAt > bytes.length) return bytes[at] === DECLARATION;
    const number = bytes[at] === WIDE ? record.u16le(at + 1) : bytes[at];
    const length = bytes[lengthAt] === WIDE ? record.u32le(lengthAt + 1) : bytes[lengthAt];
    at = valueAt + length;
    if (at > bytes.length) return false;
    if (number !== DECLARATION) readValue(record, fields, number, valueAt, at);
    // Padding.
    else if (length === 0) return true;
    else if (length > 2) {
      fields.set(record.u16le(valueAt), declare(textAt(record, valueAt + 2, at), listeners));
    }
  }
  return true;
}

/** A value that its item is too short for is left out, and so is all behind an unknown format. */
function readValue(
  record: ByteReader,
  fields: Map<number, Field>,
  number: number,
  from: number,
  end: number,
): void {
  const field = fields.get(number);
  if (!field) return;
  const { members } = field;
  if (!members) {
    if (from + (field.size ?? 0) <= end) field.deliver?.(record, from, end);
    return;
  }
  for (let position = 0, at = from; position < members.length; position++) {
    const member = fields.get(members[position]);
    if (!member?.size || at + member.size > end) return;
    member.deliver?.(record, at, end);
    at += member.size;
  }
}
