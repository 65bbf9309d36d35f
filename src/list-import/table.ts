import { TEXT_FIELDS } from '@/tables/patient-fields';
import { ListRefusal } from './refusal';

/** Free text, which several columns may feed. */
const PROSE_ROLES = ['diagnosis', 'jobs', ...TEXT_FIELDS] as const;

/** What a column can hold. */
export const ROLES = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'bed',
  'room',
  'mrn',
  'dob',
  'ageYears',
  'sex',
  'ward',
  'admittedOn',
  ...PROSE_ROLES,
] as const;

export type Role = (typeof ROLES)[number];

/** One patient's values as the list writes them. */
export type Written = Partial<Record<Role, string>>;

export type SkipReason =
  'title' | 'headings' | 'ward' | 'footer' | 'emptyBed' | 'noName' | 'notAPatient' | 'garbled' | 'tooLong' | 'repeat';

/** A reason to leave a row out until the user ticks it. */
export type Doubt = 'hidden' | 'struck' | 'gone' | 'shifted' | 'unclear' | 'sharedMrn';

export interface Row {
  /** Its line in the text, or its row in the sheet. */
  line: number;
  cells: string[];
  /** The message that the cells were picked from. */
  text?: string;
  skip?: SkipReason;
  doubt?: Doubt;
}

export interface Column {
  heading: string;
  role: Role | null;
}

/** Every kind of list takes this shape before patients are read from it. */
export interface Table {
  sheet?: string;
  /** The sheets beside it that hold something, and aren't read because they are hidden. */
  hiddenSheets?: string[];
  columns: Column[];
  rows: Row[];
  /** No headings were recognised, so the roles come from the look of the cells. */
  inferred?: boolean;
  /** Why it has no rows. */
  refusal?: ListRefusal;
}

/** Turns a refusal into a table that can be shown. Any other error is thrown on. */
export function refusedTable(error: unknown): Table {
  if (error instanceof ListRefusal) return { columns: [], rows: [], refusal: error };
  throw error;
}

export function tableOrRefusal(read: () => Table): Table {
  try {
    return read();
  } catch (error) {
    return refusedTable(error);
  }
}

export function isProse(role: Role | null): boolean {
  return PROSE_ROLES.some((each) => each === role);
}

export function namesSomeone(role: Role | null): boolean {
  return role === 'name' || role === 'firstName' || role === 'lastName';
}

export function valuesIn(rows: readonly Row[], column: number): string[] {
  return rows.flatMap(({ cells, skip }) => (!skip && cells[column]) || []);
}

/** Gives a column its role, taking the role from any other column unless several may share it. */
export function withRole(columns: readonly Column[], index: number, role: Role | null): Column[] {
  return columns.map((column, at) => {
    if (at === index) return { ...column, role };
    return column.role === role && !isProse(role) ? { ...column, role: null } : column;
  });
}
