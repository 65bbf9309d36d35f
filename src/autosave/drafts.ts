import { createStore } from 'zustand/vanilla';
import { isTooLong } from '@/db/text-size';
import { withoutDictationMark } from '@/text/typed-text';

const PAUSE_MS = 800;
const WHILE_TYPING_MS = 1000;
const RETRY_MS = 2000;

export type SaveStatus = 'saving' | 'saved' | 'failed' | 'tooLong';

/** Where a text belongs. The key names its row and field, so a draft can only ever land there. */
export interface DraftTarget {
  key: string;
  save(text: string): Promise<unknown>;
  limit?: number;
}

interface Draft {
  target: DraftTarget;
  text: string;
  revision: number;
  pause?: ReturnType<typeof setTimeout>;
  beat?: ReturnType<typeof setInterval>;
  writing?: { revision: number; done: Promise<boolean> };
}

/** The one autosave. It lives above every screen, and holds each text until its write has been committed. */
export class Drafts {
  readonly statuses = createStore<Partial<Record<string, SaveStatus>>>(() => ({}));
  private readonly drafts = new Map<string, Draft>();

  edit(target: DraftTarget, typed: string): void {
    const draft = this.drafts.get(target.key) ?? { target, text: '', revision: 0 };
    draft.revision += 1;
    this.drafts.set(target.key, Object.assign(draft, { target, text: withoutDictationMark(typed) }));
    clearTimeout(draft.pause);
    draft.pause = setTimeout(() => this.settle(draft), PAUSE_MS);
    draft.beat ??= setInterval(() => this.write(draft), WHILE_TYPING_MS);
    if (isRefused(draft)) this.report(target.key, 'tooLong');
    else if (this.statuses.getState()[target.key] !== 'failed') this.report(target.key, 'saving');
  }

  /** Text that is newer than what the database holds. */
  unsaved(key: string): string | undefined {
    return this.drafts.get(key)?.text;
  }

  /** Writes one draft, or all, at once. True if they were committed. */
  async flush(key?: string): Promise<boolean> {
    const due = [...this.drafts.values()].filter(({ target }) => key === undefined || target.key === key);
    return (await Promise.all(due.map((draft) => this.settle(draft)))).every(Boolean);
  }

  /** Drops one draft, or all, without writing. For text that the user has deleted. */
  discard(key?: string): void {
    for (const each of key === undefined ? Object.keys(this.statuses.getState()) : [key]) {
      const draft = this.drafts.get(each);
      if (draft) stopTimers(draft);
      this.drafts.delete(each);
      this.report(each, undefined);
    }
  }

  /** For an editor that is closing: writes its text, then forgets that it was ever open. */
  async release(key: string): Promise<void> {
    await this.flush(key);
    if (!this.drafts.has(key)) this.report(key, undefined);
  }

  private settle(draft: Draft): Promise<boolean> {
    stopTimers(draft);
    return this.write(draft);
  }

  private write(draft: Draft): Promise<boolean> {
    if (isRefused(draft)) return Promise.resolve(false);
    if (draft.writing?.revision === draft.revision) return draft.writing.done;
    const { target, text, revision, writing: previous } = draft;
    const saved = previous ? previous.done.then(() => target.save(text)) : target.save(text);
    const writing: Draft['writing'] = {
      revision,
      done: saved.then(
        () => this.finish(draft, writing, true),
        () => this.finish(draft, writing, false),
      ),
    };
    draft.writing = writing;
    return writing.done;
  }

  private finish(draft: Draft, writing: Draft['writing'], committed: boolean): boolean {
    const { key } = draft.target;
    if (this.drafts.get(key) !== draft || draft.writing !== writing) return committed;
    draft.writing = undefined;
    // The text has since outgrown its limit, and no retry would save it.
    if (isRefused(draft)) return committed;
    if (!committed) {
      stopTimers(draft);
      draft.pause = setTimeout(() => this.settle(draft), RETRY_MS);
      this.report(key, 'failed');
    } else if (draft.revision === writing?.revision) {
      stopTimers(draft);
      this.drafts.delete(key);
      this.report(key, 'saved');
    } else {
      this.report(key, 'saving');
    }
    return committed;
  }

  private report(key: string, status: SaveStatus | undefined): void {
    const { [key]: former, ...others } = this.statuses.getState();
    if (former !== status) this.statuses.setState(status ? { ...others, [key]: status } : others, true);
  }
}

function isRefused({ text, target }: Draft): boolean {
  return isTooLong(text, target.limit);
}

function stopTimers(draft: Draft): void {
  clearTimeout(draft.pause);
  clearInterval(draft.beat);
  draft.beat = undefined;
}
