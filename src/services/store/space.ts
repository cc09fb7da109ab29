import type { Database } from './database';

const INCREMENTAL = 2;
// 2 MB: another caller's statement waits for one step at most.
const PAGES_PER_STEP = 500;

/** A rewrite of this much takes no time that the diver would notice. */
const QUICK_REWRITE_BYTES = 8e6;
/** A phone's SQLite makes the copy in memory. */
export const LARGEST_REWRITE_BYTES = 128e6;

interface Usage {
  mode: number;
  freePages: number;
  usedBytes: number;
}

/**
 * Gives the space of deleted rows back to the phone, in steps. A file made without that ability
 * gets it by being rewritten once, if it holds no more than the bytes given.
 */
export class Space {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  async needsRewrite(): Promise<boolean> {
    const { mode, usedBytes } = await this.usage();
    return mode !== INCREMENTAL && usedBytes <= LARGEST_REWRITE_BYTES;
  }

  /** It never fails: on a full disk, or once the store has closed, it is left for another time. */
  async giveBack(mostBytesToRewrite = QUICK_REWRITE_BYTES): Promise<void> {
    const { database } = this;
    try {
      const { mode, freePages, usedBytes } = await this.usage();
      // First, since the steps need room and a full disk has none.
      await this.emptyLog();
      if (mode === INCREMENTAL) {
        for (let left = freePages; left > 0; left -= PAGES_PER_STEP) {
          await database.exec(`PRAGMA incremental_vacuum(${PAGES_PER_STEP})`);
        }
      } else if (usedBytes <= mostBytesToRewrite) {
        await database.exec('PRAGMA auto_vacuum = INCREMENTAL; VACUUM');
      }
    } catch {
      // A rewrite that ran out of room has left its part in the log.
    }
    await this.emptyLog().catch(() => undefined);
  }

  /** The file itself shrinks only when the write-ahead log is written back. */
  private emptyLog(): Promise<void> {
    return this.database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  private async usage(): Promise<Usage> {
    const [usage] = await this.database.all<Usage>(
      `SELECT auto_vacuum AS mode, freelist_count AS freePages,
         (page_count - freelist_count) * page_size AS usedBytes
       FROM pragma_auto_vacuum, pragma_freelist_count, pragma_page_count, pragma_page_size`,
    );
    return usage;
  }
}
