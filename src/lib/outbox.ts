import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { cancelled } from '@/models/fault';
import { freeName, type Outbox, type OutgoingFile } from '@/models/outbox';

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

interface Ending {
  share(): Promise<void>;
  discard(): void;
}

function openOutgoing(file: File, ending: Ending): OutgoingFile {
  const encoder = new TextEncoder();
  let handle: FileHandle;
  try {
    handle = file.open(FileMode.WriteOnly);
  } catch (error) {
    ending.discard();
    throw error;
  }
  return {
    append: (text) => handle.writeBytes(encoder.encode(text)),
    async share() {
      handle.close();
      await ending.share();
    },
    discard() {
      handle.close();
      ending.discard();
    },
  };
}

export const outbox: Outbox = {
  create(name, { mimeType, uti }) {
    clearOldFiles();
    const folder = new Directory(root(), `${Date.now()}-${newId()}`);
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    file.create();
    return openOutgoing(file, {
      share: () => shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name }),
      discard: () => folder.delete(),
    });
  },
};

export const canPickFolder: boolean = true;

/** Asks the diver for a folder, and gives an outbox that writes straight into it. */
export async function pickFolder(): Promise<Outbox> {
  const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    throw /cancel/i.test(String(error)) ? cancelled() : error;
  });
  return {
    create(wanted) {
      const taken = folder.list().map((entry) => entry.name);
      const name = freeName(wanted, taken);
      // It never overwrites. Android would add the extension of any other type to the name.
      const file = folder.createFile(name, 'application/octet-stream');
      const ending = { share: async () => {}, discard: () => file.delete() };
      return { ...openOutgoing(file, ending), savedAs: name };
    },
  };
}
