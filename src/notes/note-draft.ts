import type { Drafts, DraftTarget } from '@/autosave/drafts';
import type { Notebook, Undo } from '@/db/notebook';
import type { Note } from '@/db/schema';
import { LIMITS } from '@/text/limits';
import { isBlank, withoutDictationMark } from '@/text/typed-text';
import { deleteNote, saveNote, type NoteContent } from './note-queries';

/** Why what the editor holds is not a note yet. */
export type Unfiled = 'blank' | 'untouchedCopy';

const wordsOf = (body: string): string => withoutDictationMark(body).replace(/\s/g, '');

/**
 * One visit to the note editor. While the editor holds nothing that should be filed, the notebook holds what it held
 * before the visit, so quitting at any moment neither files a copy nor loses a note.
 */
export class NoteDraft {
  readonly target: DraftTarget;
  /** What a new note started from: an earlier note, or a filled template. */
  prefill: { body: string; note?: Note } | undefined;
  readonly opened: NoteContent;
  private readonly stored: Note | undefined;
  private content: NoteContent;
  private written = false;
  private confirmed = false;
  private ended = false;
  private titleRefused = false;

  /** `notes` are the patient's, newest first. An id that isn't among them starts a new note. */
  constructor(
    private readonly notebook: Notebook,
    private readonly drafts: Drafts,
    { id, patientId }: Pick<Note, 'id' | 'patientId'>,
    notes: readonly Note[],
    kind: Note['kind'] = 'round',
  ) {
    this.stored = notes.find((note) => note.id === id);
    this.target = { key: `note:${patientId}:${id}`, save: (body) => this.save(body) };
    const source = this.stored ? undefined : notes[0];
    const start = this.stored ?? {
      id,
      patientId,
      kind,
      title: null,
      body: source?.body ?? '',
      copiedFromId: source?.id ?? null,
    };
    this.prefill = source && { body: source.body, note: source };
    this.opened = { ...start, body: drafts.unsaved(this.target.key) ?? start.body };
    this.content = this.opened;
  }

  unfiled(body: string = this.content.body): Unfiled | null {
    if (isBlank(body)) return 'blank';
    const copy = !this.confirmed && this.prefill;
    return copy && wordsOf(body) === wordsOf(copy.body) ? 'untouchedCopy' : null;
  }

  /** True if leaving would lose a title for want of a text. */
  hasTitleAlone(): boolean {
    const { kind, title } = this.content;
    return !this.stored && kind === 'custom' && !!title && this.unfiled() !== null;
  }

  /** Follows the body, which its input hands to autosave itself. */
  noteTyping(body: string): void {
    this.content = { ...this.content, body };
  }

  setKind(kind: Note['kind']): void {
    this.change({ kind });
  }

  /** False if the title is too long, which also holds up Done. */
  setTitle(title: string): boolean {
    this.titleRefused = title.length > LIMITS.noteTitle;
    if (!this.titleRefused) this.change({ title: withoutDictationMark(title).trim() || null });
    return !this.titleRefused;
  }

  /** Without a `prefill` it starts blank. */
  startFrom(prefill?: NoteDraft['prefill']): void {
    this.prefill = prefill;
    this.change({ body: prefill?.body ?? '', copiedFromId: prefill?.note?.id ?? null });
  }

  /** Done: the only way in which an untouched copy is filed. True once the note is safely stored. */
  async confirm(): Promise<boolean> {
    if (this.titleRefused) return false;
    if (this.unfiled() === 'untouchedCopy') {
      this.confirmed = true;
      this.change({});
    }
    return this.drafts.flush(this.target.key);
  }

  /** Runs on every way out. Returns an Undo if it discarded a note that existed before this visit. */
  async leave(): Promise<Undo | null> {
    if (this.stored && this.unfiled()) return this.delete();
    await this.drafts.flush(this.target.key);
    return null;
  }

  /** Null if the note has gone already. */
  async delete(): Promise<Undo | null> {
    // A write still under way would file the note again after the deletion.
    await this.drafts.flush(this.target.key);
    if (this.ended) return null;
    const undo = await deleteNote(this.notebook, this.content);
    this.drafts.discard(this.target.key);
    this.ended = true;
    return undo;
  }

  private change(changes: Partial<NoteContent>): void {
    this.content = { ...this.content, ...changes };
    this.drafts.edit(this.target, this.content.body);
  }

  private async save(body: string): Promise<void> {
    const filing = this.unfiled(body) === null;
    if (filing) await saveNote(this.notebook, { ...this.content, body });
    else if (this.written)
      await (this.stored ? saveNote(this.notebook, this.stored) : deleteNote(this.notebook, this.content));
    this.written = filing;
  }
}
