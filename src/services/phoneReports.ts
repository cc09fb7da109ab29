import type { OtherDevice } from '@/computers/diveComputerLink';

import type { Context } from './context';
import type { ExportContext } from './export/exportDives';

type Sender = Pick<ExportContext, 'outbox' | 'generator'>;

async function shareText(
  { outbox, generator }: Sender,
  name: string,
  lines: { phone: string; text: string },
): Promise<void> {
  const file = outbox.create(name, { mimeType: 'text/plain', uti: 'public.plain-text' });
  try {
    file.append(`${generator.name} ${generator.version} on ${lines.phone}\n${lines.text}\n`);
  } catch (error) {
    file.discard();
    throw error;
  }
  return file.share();
}

/** The only way in which the log leaves memory. */
export function shareConnectionLog(
  context: Sender & Pick<Context, 'link'>,
  phone: string,
): Promise<void> {
  return shareText(context, 'connection-log.txt', { phone, text: context.link.connectionLog() });
}

/** Names and advertised services only: an address would tell where the diver is. */
export function shareNearbyNames(
  context: Sender,
  phone: string,
  others: readonly OtherDevice[],
): Promise<void> {
  // Quoted, since a name is a stranger's text and its spaces may matter.
  const lines = others.map(({ name, services }) => [JSON.stringify(name), ...services].join(' '));
  return shareText(context, 'names-in-range.txt', { phone, text: [...new Set(lines)].join('\n') });
}
