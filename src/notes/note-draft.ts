import type { Drafts, DraftTarget } from '@/autosave/drafts';
import type { Notebook, Undo } from '@/db/notebook';
import type { Note } from '@/db/schema';
import { isTooLong } from '@/db/text-size';
import { LIMITS } from '@/text/limits';
import { isBlank, withoutDictationMark } from '@/text/typed-text';
import { deleteNote, saveNote, type NoteContent } from './note-queries';

/** One visit to the note editor. It decides when a note is filed, and what leaving does to it. */
export class NoteDraft {
  readonly target: DraftTarget;
  /** The note that prefilled this one, if this one is new. */
  readonly source: Note | undefined;
  readonly opened: NoteContent;
  private readonly existed: boolean;
  private content: NoteContent;
  private filed: boolean;
  private confirmed = false;
  private titleRefused = false;

  /** `notes` are the patient's, newest first. An id that isn't among them starts a new note. */
  constructor(
    private readonly notebook: Notebook,
    private readonly drafts: Drafts,
    { id, patientId }: Pick<Note, 'id' | 'patientId'>,
    notes: readonly Note[],
  ) {
    const stored = notes.find((note) => note.id === id);
    this.target = { key: `note:${patientId}:${id}`, save: (body) => saveNote(notebook, { ...this.content, body }) };
    this.source = stored ? undefined : notes[0];
    const start = stored ?? {
      id,
      patientId,
      kind: 'round',
      title: null,
      body: this.source?.body ?? '',
      copiedFromId: this.source?.id ?? null,
    };
    const unsaved = drafts.unsaved(this.target.key);
    this.opened = { ...start, body: unsaved ?? start.body };
    this.content = this.opened;
    this.existed = stored !== undefined;
    this.filed = this.existed || unsaved !== undefined;
  }

  /** Follows the body, which its input hands to autosave itself. */
  noteTyping(body: string): void {
    this.content = { ...this.content, body };
    this.filed = true;
  }

  setKind(kind: Note['kind']): void {
    this.content = { ...this.content, kind };
    if (this.filed) this.file();
  }

  /** False if the title is too long, which also holds up Done. */
  setTitle(title: string): boolean {
    this.titleRefused = title.length > LIMITS.noteTitle;
    if (this.titleRefused) return false;
    this.content = { ...this.content, title: withoutDictationMark(title).trim() || null };
    this.file();
    return true;
  }

  /** True if leaving would discard a title for want of a body. */
  hasTitleAlone(): boolean {
    return this.filed && !!this.content.title && isBlank(this.content.body);
  }

  startBlank(): void {
    this.content = { ...this.content, body: '', copiedFromId: null };
    if (this.filed) this.file();
  }

  /** Done: the only way in which an untouched copy is filed. True once the note is safely stored. */
  async confirm(): Promise<boolean> {
    if (this.titleRefused) return false;
    this.confirmed = true;
    if (!this.filed && !isBlank(this.content.body)) this.file();
    return this.drafts.flush(this.target.key);
  }

  /** Runs on every way out. Returns an Undo if it discarded a note that existed before this visit. */
  async leave(): Promise<Undo | null> {
    const { body, title } = this.content;
    const untouchedCopy = !this.confirmed && !title && body === this.source?.body;
    if (this.filed && (isBlank(body) || untouchedCopy)) {
      const undo = await this.remove(this.opened);
      return this.existed ? undo : null;
    }
    await this.drafts.flush(this.target.key);
    return null;
  }

  /** Null if there was nothing to delete. */
  async delete(): Promise<Undo | null> {
    return this.filed ? this.remove(isBlank(this.content.body) ? this.opened : this.content) : null;
  }

  private async remove(restored: NoteContent): Promise<Undo> {
    // A write still under way would file the note again after the deletion.
    await this.drafts.flush(this.target.key);
    const undo = await deleteNote(this.notebook, this.content);
    this.drafts.discard(this.target.key);
    this.filed = false;
    return isTooLong(restored.body) ? undo : () => undo().then(() => saveNote(this.notebook, restored));
  }

  private file(): void {
    this.filed = true;
    this.drafts.edit(this.target, this.content.body);
  }
}
