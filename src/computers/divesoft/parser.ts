import type { RecordedDive } from '@/models/dive';
import { isLoop } from '@/models/sample';
import { ByteReader } from '@/wire/byteReader';

import { GasList } from './gases';
import { checkedLayoutOf } from './header';
import { readRows } from './rows';
import { SampleLog } from './samples';
import { readSettings } from './settings';

/** The record says which layout it has, so the model plays no part. */
export function parse(bytes: Uint8Array): RecordedDive {
  const record = new ByteReader(bytes, 'record');
  const layout = checkedLayoutOf(record);
  const summary = layout.summary(record);
  const rows = readRows(record, layout.size);
  const settings = readSettings(record, rows);
  const { cylinders, diluents, deco } = settings;
  const ofCylinders = cylinders.map(({ gas }) => gas);
  const gases = new GasList(ofCylinders, diluents, summary.mode);
  const log = new SampleLog(record, settings, gases);

  const { diluentAt } = layout;
  if (diluentAt && isLoop(summary.mode) && record.u16le(diluentAt) !== 0) {
    log.addSwitch(rows[0]?.tSec ?? 0, diluentAt, 'diluent');
  }
  for (let at = 0; at < rows.length; at++) log.add(rows[at]);

  return {
    ...layout.start(record),
    ...summary,
    ...deco,
    gases: gases.tracker.gases,
    tanks: cylinders.map(({ tank }) => tank),
    samples: log.finish(),
  };
}
