import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// The tables as queries see them. Keys, checks and indexes are in the migrations.
// Dates are `YYYY-MM-DD` and times are ISO 8601 in UTC, so both compare as text.

const flag = () => integer({ mode: 'boolean' }).notNull();
const json = <Value>() => text({ mode: 'json' }).$type<Value>().notNull();

export const AREA_SORTS = ['round', 'bed'] as const;
export const SEXES = ['M', 'F', 'other', 'unknown'] as const;
export const NOTE_KINDS = ['round', 'event', 'followup', 'custom'] as const;
export const SEVERITIES = ['stable', 'watcher', 'unstable'] as const;
export const WRITTEN_FIELDS = ['summary', 'actionList', 'situationAwareness', 'synthesis'] as const;
export const HANDOVER_FIELDS = ['illnessSeverity', ...WRITTEN_FIELDS] as const;
export const TEMPLATE_KINDS = ['daily', 'brief', 'discharge', 'custom'] as const;

export const INFANT_UNITS = ['months', 'weeks', 'days'] as const;
/** How a discharge closed a follow-up: in the discharging doctor's sight, without it, or at the end of an earlier stay. */
export const CLOSURES = ['seen', 'unseen', 'earlierStay'] as const;

/** When each of a row's fields was last edited, by the editor's clock. */
export type EditTimes = Partial<Record<string, string>>;
/** The edits that a field's value descends from: how many of each notebook's. */
export type Version = Record<string, number>;
/** The ids by which notebooks know a patient's present stay, and the stays before it. */
export type Stays = Record<'current' | 'past', string[]>;

/** An age under two, as it was given `on` a date. */
export interface InfantAge {
  count: number;
  unit: (typeof INFANT_UNITS)[number];
  on: string;
}

const history = () => ({ editTimes: json<EditTimes>(), versions: json<Partial<Record<string, Version>>>() });

export const area = sqliteTable('area', {
  id: text().primaryKey(),
  name: text().notNull(),
  position: integer().notNull(),
  sort: text({ enum: AREA_SORTS }).notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const patient = sqliteTable('patient', {
  id: text().primaryKey(),
  areaId: text().notNull(),
  name: text().notNull(),
  nameNormalized: text().notNull(),
  mrn: text(),
  mrnKey: text(),
  bed: text(),
  bedSortKey: text().notNull(),
  searchKey: text().notNull(),
  dob: text(),
  ageYears: integer(),
  infantAge: text({ mode: 'json' }).$type<InfantAge>(),
  sex: text({ enum: SEXES }).notNull(),
  admittedOn: text(),
  diagnosis: text(),
  roundPosition: integer().notNull(),
  status: text({ enum: ['active', 'discharged'] }).notNull(),
  dischargedAt: text(),
  seenOn: text(),
  unstable: flag(),
  unstableReason: text(),
  followFlag: flag(),
  followReason: text(),
  updatedAt: text().notNull(),
  ...history(),
  stays: json<Stays>(),
  /** Whether the patient has been shared with a colleague, or received from one. */
  exchanged: flag(),
  /** Fields whose text dates from an earlier admission and has been neither edited nor confirmed since. */
  carriedOver: json<string[]>(),
  allergies: text().notNull(),
  resusStatus: text().notNull(),
  pmh: text().notNull(),
  psh: text().notNull(),
  problems: text().notNull(),
  medications: text().notNull(),
  investigations: text().notNull(),
  procedures: text().notNull(),
  consultations: text().notNull(),
  hospitalCourse: text().notNull(),
  /** The user's own, one on each line. */
  labels: text().notNull(),
  expectedDischargeOn: text(),
  /** Results that are typed and not yet saved. */
  resultsDraft: text().notNull(),
});

export const note = sqliteTable('note', {
  id: text().primaryKey(),
  patientId: text().notNull(),
  kind: text({ enum: NOTE_KINDS }).notNull(),
  title: text(),
  /** The note that prefilled this one. It may since have been deleted. */
  copiedFromId: text(),
  noteDate: text().notNull(),
  /** Its place among its patient's notes. It is `createdAt` unless a clock was wrong. */
  orderedAt: text().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  ...history(),
  body: text().notNull(),
});

export const followUp = sqliteTable('followUp', {
  id: text().primaryKey(),
  patientId: text().notNull(),
  text: text().notNull(),
  dueAt: text(),
  status: text({ enum: ['open', 'done'] }).notNull(),
  notificationId: text(),
  /** Requested, and not back yet. It still counts as open. */
  waiting: flag(),
  doneAt: text(),
  /** Set where it reads as done only because of a discharge. */
  closure: text({ enum: CLOSURES }),
  ...history(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const result = sqliteTable('result', {
  id: text().primaryKey(),
  patientId: text().notNull(),
  label: text().notNull(),
  /** Exactly as typed, with any unit or remark. */
  value: text().notNull(),
  takenAt: text().notNull(),
  /** It was still in the future when a later result was entered, so a wrong clock dated it. */
  dateInDoubt: integer({ mode: 'boolean' }).notNull(),
  /** Its place among the results that were typed with it. */
  position: integer().notNull(),
  stayId: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  ...history(),
});

/** What tells whether a handover edit still holds. */
export interface EditStamp {
  /** When it was written, or last kept. */
  at: string;
  /** The patient's flags at that time. */
  flags: string;
  /** When it first went out. */
  sharedAt?: string;
}

export const handover = sqliteTable('handover', {
  id: text().primaryKey(),
  areaId: text().notNull(),
  patientId: text().notNull(),
  illnessSeverity: text({ enum: SEVERITIES }).notNull(),
  summary: text().notNull(),
  actionList: text().notNull(),
  situationAwareness: text().notNull(),
  synthesis: text().notNull(),
  /** For each edited field, what the record generated when it was edited. Other fields follow the record. */
  editedFrom: json<Partial<Record<string, string>>>(),
  stamps: json<Partial<Record<string, EditStamp>>>(),
  ...history(),
  editedAt: text().notNull(),
});

export const template = sqliteTable('template', {
  id: text().primaryKey(),
  name: text().notNull(),
  kind: text({ enum: TEMPLATE_KINDS }).notNull(),
  body: text().notNull(),
  /** False only for a default that is still as it was seeded. */
  edited: flag(),
  /** Whether each page of its PDF names the patient. */
  headed: flag(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const PRINT_COLUMNS = ['history', 'medications', 'results'] as const;

/** How the user last had the screens set. No filter is among these, as a forgotten one would hide patients. */
export interface Views {
  listDetail?: boolean;
  followUpsByPatient?: boolean;
  /** The other areas in each area's handover. */
  handoverAreas?: Partial<Record<string, string[]>>;
  printColumns?: (typeof PRINT_COLUMNS)[number][];
}

export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  /** Stands for this notebook in versions. It never travels, so a restored notebook is a new editor. */
  editorId: text().notNull(),
  lockEnabled: flag(),
  biometricEnabled: flag(),
  pinHash: text(),
  pinSalt: text(),
  autoLockSeconds: integer().notNull(),
  seenResetTime: text().notNull(),
  lastSeenResetDate: text(),
  noticeAcceptedAt: text().notNull(),
  lastTemplateId: text(),
  lastBackupAt: text(),
  views: json<Views>(),
});

/** Text that lost a merge. `ownerId` is the patient, note or other row whose `field` held it. */
export const earlierVersion = sqliteTable('earlierVersion', {
  id: text().primaryKey(),
  patientId: text().notNull(),
  ownerId: text().notNull(),
  field: text().notNull(),
  editedAt: text(),
  keptAt: text().notNull(),
  text: text().notNull(),
});

/** Stops an import from bringing a deleted row back unasked. */
export const deletedId = sqliteTable('deletedId', {
  id: text().primaryKey(),
  /** Whose row it was, so that it can travel with them. */
  patientId: text(),
  deletedAt: text().notNull(),
});

/** Remembers which of our rows an id from another notebook stands for. */
export const idAlias = sqliteTable('idAlias', {
  foreignId: text().primaryKey(),
  localId: text().notNull(),
});

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

/** How to read an imported list. `id` is a fingerprint of its headings. */
export const listLayout = sqliteTable('listLayout', {
  id: text().primaryKey(),
  /** What the user has said that columns hold, by index. */
  roles: json<Record<string, string | null>>(),
  dateOrder: text({ enum: DATE_ORDERS }),
  /** The area of each ward, by a fingerprint of the ward's name. */
  wards: json<Record<string, string>>(),
});

/** Fingerprints of the cells that were last taken from a list for one patient, by role. `id` is the patient's. */
export const listedCells = sqliteTable('listedCells', {
  id: text().primaryKey(),
  patientId: text().notNull(),
  cells: json<Partial<Record<string, string[]>>>(),
});

export type ListLayout = typeof listLayout.$inferSelect;
export type ListedCells = typeof listedCells.$inferSelect;
export type Area = typeof area.$inferSelect;
export type Patient = typeof patient.$inferSelect;
export type Note = typeof note.$inferSelect;
export type FollowUp = typeof followUp.$inferSelect;
export type Result = typeof result.$inferSelect;
export type Handover = typeof handover.$inferSelect;
export type Template = typeof template.$inferSelect;
export type Settings = typeof settings.$inferSelect;
export type EarlierVersion = typeof earlierVersion.$inferSelect;
