import type { DiveSource } from '@/models/dive';

import { NumberColumns } from '../formats/columns';
import { surveyDives, writeHeadAndDives, type LogJob } from '../formats/logJob';
import { emptyElement, indented } from '../formats/xml';
import { modelText, serialText } from './computer';
import { diveText } from './diveText';

/** Writes Subsurface's own log, and gives the ids of the dives in it. */
export async function writeSubsurface(job: LogJob): Promise<Set<string>> {
  const computers = new Map<string, DiveSource>();
  await surveyDives(job, ({ source }) => computers.set(source.key, source));
  const head = indented(0, [
    '<divelog program="subsurface" version="3">',
    '<settings>',
    ...[...computers.values()].flatMap(nicknameLines),
    '</settings>',
    '<dives>',
  ]);
  const numbers = new NumberColumns();
  const written = await writeHeadAndDives(job, head, (dive, profile) =>
    diveText(dive, profile, numbers),
  );
  await job.write('</dives>\n</divelog>\n', written.size);
  return written;
}

/** Subsurface knows a computer by its serial, so one without can have no name. */
function nicknameLines(source: DiveSource): string[] {
  const serial = serialText(source);
  const attributes = { model: modelText(source), serial, nickname: source.name };
  return serial === null ? [] : [`  ${emptyElement('divecomputerid', attributes)}`];
}
