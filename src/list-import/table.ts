import { TEXT_FIELDS } from '@/tables/patient-fields';
import { ListRefusal } from './refusal';

export const LONGEST_LINE = 5000;

/** Free text, which several columns may feed. */
const PROSE_ROLES = ['diagnosis', 'jobs', ...TEXT_FIELDS, 'results', 'labels', 'note', 'unplaced'] as const;
const PROSE = new Set<string | null>(PROSE_ROLES);

/** What a column can hold. `unplaced` is a patient's text that fits no field. */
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
  'expectedDischargeOn',
  ...PROSE_ROLES,
] as const;

export type Role = (typeof ROLES)[number];

/** One patient's values as the list writes them. */
export type Written = Partial<Record<Role, string>>;

export type SkipReason =
  | 'title'
  | 'headings'
  | 'ward'
  | 'bay'
  | 'footer'
  | 'emptyBed'
  | 'noName'
  | 'notAPatient'
  | 'garbled'
  | 'tooLong'
  | 'repeat'
  | 'joined';

/** A reason to leave a row out until the user ticks it. */
export type Doubt = 'hidden' | 'struck' | 'gone' | 'shifted' | 'unclear' | 'between' | 'nameOnly' | 'sharedMrn';

export interface Row {
  /** Its line in the text, or its row in the sheet. */
  line: number;
  cells: string[];
  /** The message that the cells were picked from. */
  text?: string;
  skip?: SkipReason;
  doubt?: Doubt;
  /** A "Name:" label says that it is a patient. */
  labelled?: boolean;
  /** Roles that were given to text for its place alone. */
  guessed?: Role[];
  /** The date of the chat message that it is in, as written. */
  sentOn?: string;
  /** The cells that it shares with the row above. */
  merged?: string[];
  /** Words that are struck through, and so left out of `cells`. */
  struck?: string[];
  /** The cells with those words in them. */
  whole?: string[];
  /** What it says if it is only more about the patient above, where that differs from its cells. */
  asPart?: Written;
}

export interface Column {
  heading: string;
  role: Role | null;
  /** It isn't used until the user has said what it holds. */
  asks?: boolean;
}

/** Every kind of list takes this shape before patients are read from it. */
export interface Table {
  sheet?: string;
  /** The sheets beside it that hold something, and aren't read because they are hidden. */
  hiddenSheets?: string[];
  /** The headings of the columns that aren't read for the same reason. */
  hiddenColumns?: string[];
  columns: Column[];
  headingLine?: number;
  rows: Row[];
  isMessage?: boolean;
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
  return PROSE.has(role);
}

export function namesSomeone(role: Role | null): boolean {
  return role === 'name' || role === 'firstName' || role === 'lastName';
}

export const hasNames = ({ columns }: Table): boolean => columns.some(({ role }) => namesSomeone(role));

/** Beside a name, any of these is evidence that the name is a patient's. */
export function showsPerson({ bed, room, mrn, dob, ageYears, sex }: Written): boolean {
  return !!(bed || room || mrn || dob || ageYears || sex);
}

/** Adds more about the same patient. Text goes below text, and a second value for a single field is kept as unplaced. */
export function withPart(written: Written, part: Written): Written {
  const sum = { ...written };
  for (const [given, text] of Object.entries(part) as [Role, string][]) {
    if (!text || sum[given] === text) continue;
    const role = sum[given] && !isProse(given) ? 'unplaced' : given;
    sum[role] = sum[role] ? `${sum[role]}\n${text}` : text;
  }
  return sum;
}

export function valuesIn(rows: readonly Row[], column: number): string[] {
  return column < 0 ? [] : rows.flatMap(({ cells, skip }) => (!skip && cells[column]) || []);
}

/** The roles that the user has given to columns, by each column's index. */
export type ChosenRoles = Readonly<Record<string, Role | null>>;

/** The choices that give a column its role. Any other column loses that role, unless several may share it. */
export function choosingRole(columns: readonly Column[], index: number, role: Role | null): ChosenRoles {
  const losers = columns.flatMap((column, at) => (role && column.role === role && !isProse(role) ? [[at, null]] : []));
  return { ...Object.fromEntries(losers), [index]: role };
}

export function withRoles(table: Table, roles: ChosenRoles): Table {
  if (Object.keys(roles).length === 0) return table;
  const columns = table.columns.map((column, at) => (at in roles ? { ...column, role: roles[at] ?? null } : column));
  return { ...table, columns, inferred: false };
}
