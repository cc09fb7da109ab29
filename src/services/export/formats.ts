import type { FileType } from '@/models/outbox';

import type { LogWriter } from '../formats/logJob';
import { writeSubsurface } from '../subsurface/writeSubsurface';
import { writeUddf } from '../uddf/writeUddf';

// No system knows a type for either extension, and XML is one that other apps and Files accept.
const XML: FileType = { mimeType: 'application/xml', uti: 'public.xml' };

export const EXPORT_FORMATS = {
  uddf: { extension: 'uddf', type: XML, write: writeUddf },
  subsurface: { extension: 'ssrf', type: XML, write: writeSubsurface },
} as const satisfies Record<string, { extension: string; type: FileType; write: LogWriter }>;

export type ExportFormat = keyof typeof EXPORT_FORMATS;
