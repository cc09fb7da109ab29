import type { Outbox } from '@/models/outbox';

const DOWNLOAD_MS = 60_000;
// Joining a blob for each of 2,000 dives at the end would freeze the page.
const PARTS_PER_BLOB = 20;

/** The browser keeps no files. */
export function clearOldFiles(): void {}

/** A download takes the place of the share sheet. Blobs live outside the JavaScript heap. */
export const outbox: Outbox = {
  create(name, { mimeType }) {
    let parts: BlobPart[] = [];
    return {
      append(text) {
        if (parts.push(text) === PARTS_PER_BLOB) parts = [new Blob(parts)];
      },
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
      },
      discard: () => void parts.splice(0),
    };
  },
};
