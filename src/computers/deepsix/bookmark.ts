import type { DiveVisitor } from '../diveVisitor';

interface Chain {
  count: number;
  /** Of the newest dive. */
  key: string;
  /** From the newest, as far as they have been followed. */
  slots: number[];
}

interface Marks {
  chain?: Chain;
  /** In hex: the header and first blocks of a record whose transfer broke off. */
  begun?: string;
}

/** What one attempt leaves for the next. */
export class Bookmark {
  private readonly visitor: DiveVisitor;

  constructor(visitor: DiveVisitor) {
    this.visitor = visitor;
  }

  get marks(): Marks {
    return JSON.parse(this.visitor.note() ?? '{}') as Marks;
  }

  async keep(changes: Marks): Promise<void> {
    const note = JSON.stringify({ ...this.marks, ...changes });
    if (note !== (this.visitor.note() ?? '{}')) await this.visitor.keepNote(note);
  }
}
