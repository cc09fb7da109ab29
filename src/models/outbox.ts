export interface FileType {
  mimeType: string;
  /** iOS's name for it. */
  uti: string;
}

/** A file on its way to the share sheet. */
export interface OutgoingFile {
  /** As UTF-8. */
  append(text: string): void;
  share(): Promise<void>;
  /** Leaves no part of it. */
  discard(): void;
}

export interface Outbox {
  /** It never replaces an earlier file, even of the same name. */
  create(name: string, type: FileType): OutgoingFile;
}
