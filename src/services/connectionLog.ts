import type { Context } from './context';
import type { ExportContext } from './export/exportDives';

/** The only way in which the log leaves memory. */
export async function shareConnectionLog(
  { link, outbox, generator }: Pick<Context, 'link'> & Pick<ExportContext, 'outbox' | 'generator'>,
  phone: string,
): Promise<void> {
  const file = outbox.create('connection-log.txt', {
    mimeType: 'text/plain',
    uti: 'public.plain-text',
  });
  file.append(`${generator.name} ${generator.version} on ${phone}\n${link.connectionLog()}\n`);
  return file.share();
}
