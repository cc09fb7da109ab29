import { NumberColumns } from '../formats/columns';
import { surveyDives, writeHeadAndDives, type LogJob } from '../formats/logJob';
import { indented } from '../formats/xml';
import { decoSettingsLine, hasDecoSettings } from './decoSettings';
import { diveText } from './diveText';
import { headText } from './head';
import { Inventory } from './inventory';

const ROOT = '<uddf xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.3">';

/** Writes a UDDF 3.2.3 file, and gives the ids of the dives in it. */
export async function writeUddf(job: LogJob): Promise<Set<string>> {
  const inventory = new Inventory();
  await surveyDives(job, (dive) => inventory.add(dive));
  const head = `${ROOT}\n${headText(job.generator, inventory)}  <profiledata>\n`;

  const numbers = new NumberColumns();
  let isAnySetting = false;
  const written = await writeHeadAndDives(job, head, (dive, profile) => {
    isAnySetting ||= hasDecoSettings(dive);
    return diveText(dive, profile, inventory.computerKey(dive.source), numbers);
  });

  if (isAnySetting) await writeTailWithDecoSettings(job, written);
  else await job.write('  </profiledata>\n</uddf>\n', written.size);
  return written;
}

async function writeTailWithDecoSettings(job: LogJob, written: Set<string>): Promise<void> {
  const write = (text: string): Promise<void> => job.write(text, written.size);
  await write('  </profiledata>\n  <tablegeneration>\n    <calculateprofile>\n');
  for await (const page of job.pages()) {
    const dives = page.filter((dive) => written.has(dive.id) && hasDecoSettings(dive));
    await write(indented(3, dives.map(decoSettingsLine)));
  }
  await write('    </calculateprofile>\n  </tablegeneration>\n</uddf>\n');
}
