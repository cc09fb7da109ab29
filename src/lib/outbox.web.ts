import type { Outbox } from '@/models/outbox';

const DOWNLOAD_MS = 60_000;

/** The browser keeps no files. */
export function clearOldFiles(): void {}

/** A download takes the place of the share sheet. Blobs live outside the JavaScript heap. */
export const outbox: Outbox = {
  create(name, { mimeType }) {
    const parts: Blob[] = [];
    return {
      append: (text) => void parts.push(new Blob([text])),
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
      },
      discard: () => void parts.splice(0),
    };
  },
};
