import { cancelled } from '@/models/fault';
import { freeName, type Outbox, type OutgoingFile } from '@/models/outbox';

// Only Chromium has it.
declare function showDirectoryPicker(options: object): Promise<FileSystemDirectoryHandle>;

const DOWNLOAD_MS = 60_000;
// Joining a blob for each of 2,000 dives at the end would freeze the page.
const PARTS_PER_BLOB = 20;

/** The browser keeps no files. */
export function clearOldFiles(): void {}

/** Blobs live outside the JavaScript heap. */
function gather(type: string, deliver: (whole: Blob) => Promise<void>): OutgoingFile {
  let parts: BlobPart[] = [];
  return {
    append(text) {
      if (parts.push(text) === PARTS_PER_BLOB) parts = [new Blob(parts)];
    },
    share: () => deliver(new Blob(parts, { type })),
    discard: () => void parts.splice(0),
  };
}

/** A download takes the place of the share sheet. */
export const outbox: Outbox = {
  create: (name, { mimeType }) =>
    gather(mimeType, async (whole) => {
      const href = URL.createObjectURL(whole);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
    }),
};

export const canPickFolder = 'showDirectoryPicker' in self;

async function save(folder: FileSystemDirectoryHandle, name: string, whole: Blob): Promise<void> {
  const file = await folder.getFileHandle(name, { create: true });
  if ((await file.getFile()).size > 0) throw new Error(`${name} has appeared meanwhile`);
  try {
    await whole.stream().pipeTo(await file.createWritable());
  } catch (error) {
    await folder.removeEntry(name);
    throw error;
  }
}

export async function pickFolder(): Promise<Outbox> {
  const folder = await showDirectoryPicker({ mode: 'readwrite' }).catch((error: Error) => {
    throw error.name === 'AbortError' ? cancelled() : error;
  });
  const taken: string[] = [];
  for await (const name of folder.keys()) taken.push(name);
  return {
    create(wanted, { mimeType }) {
      const savedAs = freeName(wanted, taken);
      return { ...gather(mimeType, (whole) => save(folder, savedAs, whole)), savedAs };
    },
  };
}
