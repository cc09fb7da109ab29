export interface FileType {
  mimeType: string;
  /** iOS's name for it. */
  uti: string;
}

/** A file on its way out of the app. */
export interface OutgoingFile {
  /** In a folder, the name that it got there. */
  readonly savedAs?: string;
  /** As UTF-8. */
  append(text: string): void;
  /** Hands it over whole: to the share sheet, or to the folder that it was made for. */
  share(): Promise<void>;
  /** Leaves no part of it. */
  discard(): void;
}

export interface Outbox {
  /** It never replaces an earlier file, even of the same name. */
  create(name: string, type: FileType): OutgoingFile;
}

/** The name, or the first of `dives (2).uddf`, `dives (3).uddf` and so on that no file has. */
export function freeName(name: string, taken: readonly string[]): string {
  // Many file systems ignore case, and some list accents apart from their letters.
  const plain = (text: string): string => text.normalize().toLowerCase();
  const names = new Set(taken.map(plain));
  let free = name;
  for (let copy = 2; names.has(plain(free)); copy++) {
    free = name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
  }
  return free;
}
