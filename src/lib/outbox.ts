import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Outbox } from '@/models/outbox';

import { newId } from './ids';

// Android says that sharing is over before the other app has read the file, so files stay a day.
const KEEP_MS = 24 * 60 * 60 * 1000;

function root(): Directory {
  return new Directory(Paths.cache, 'outbox');
}

/** Each file has a folder of its own, whose name starts with when it was made. */
export function clearOldFiles(): void {
  if (!root().exists) return;
  for (const folder of root().list()) {
    if (Date.now() - parseInt(folder.name, 10) > KEEP_MS) folder.delete();
  }
}

export const outbox: Outbox = {
  create(name, { mimeType, uti }) {
    clearOldFiles();
    const folder = new Directory(root(), `${Date.now()}-${newId()}`);
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    file.create();
    const handle = file.open(FileMode.Truncate);
    const encoder = new TextEncoder();
    return {
      append: (text) => handle.writeBytes(encoder.encode(text)),
      share() {
        handle.close();
        return shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
      },
      discard() {
        handle.close();
        folder.delete();
      },
    };
  },
};
