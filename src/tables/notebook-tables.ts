import {
  area,
  AREA_SORTS,
  deletedId,
  earlierVersion,
  idAlias,
  PRINT_COLUMNS,
  settings,
  template,
  TEMPLATE_KINDS,
  type Area,
  type EarlierVersion,
  type Settings,
  type Template,
} from '@/db/schema';
import { LIMITS } from '@/text/limits';
import type { TableDeclaration } from './declaration';

// Tables that have merge rules of their own, in `src/merge/`.

export const areaTable: TableDeclaration<Area> = {
  stored: area,
  row: ({ z, id, time, timeOrOldest, filled }) => ({
    id,
    name: filled(LIMITS.areaName),
    position: z.int(),
    sort: z._default(z.enum(AREA_SORTS), 'round'),
    createdAt: time,
    updatedAt: timeOrOldest,
  }),
  shared: true,
};

export const templateTable: TableDeclaration<Template> = {
  stored: template,
  row: ({ z, id, text, timeOrOldest }) => ({
    id,
    name: text,
    kind: z.enum(TEMPLATE_KINDS),
    body: text,
    edited: z._default(z.boolean(), true),
    headed: z._default(z.boolean(), true),
    createdAt: timeOrOldest,
    updatedAt: timeOrOldest,
  }),
  shared: false,
};

export const earlierVersionTable: TableDeclaration<EarlierVersion> = {
  stored: earlierVersion,
  row: ({ id, text, time, orNull }) => ({
    id,
    patientId: id,
    ownerId: id,
    field: text,
    editedAt: orNull(time),
    keptAt: time,
    text,
  }),
  shared: false,
};

export const deletedIdTable: TableDeclaration<typeof deletedId.$inferSelect> = {
  stored: deletedId,
  row: ({ id, time, orNull }) => ({ id, patientId: orNull(id), deletedAt: time }),
  shared: true,
};

export const idAliasTable: TableDeclaration<typeof idAlias.$inferSelect> = {
  stored: idAlias,
  row: ({ id }) => ({ foreignId: id, localId: id }),
  shared: false,
};

export const settingsTable: TableDeclaration<Pick<Settings, 'seenResetTime' | 'lastTemplateId' | 'views'>> = {
  stored: settings,
  notBackedUp: [
    'id',
    'editorId',
    'lockEnabled',
    'biometricEnabled',
    'pinHash',
    'pinSalt',
    'autoLockSeconds',
    'lastSeenResetDate',
    'noticeAcceptedAt',
    'lastBackupAt',
  ],
  row: ({ z, id, text, orNull, timeOfDay }) => ({
    seenResetTime: z._default(timeOfDay, '00:00'),
    views: z._default(
      z.object({
        listDetail: z.optional(z.boolean()),
        followUpsByPatient: z.optional(z.boolean()),
        handoverAreas: z.optional(z.record(text, z.array(id))),
        printColumns: z.optional(z.array(z.enum(PRINT_COLUMNS))),
      }),
      () => ({}),
    ),
    lastTemplateId: orNull(id),
  }),
  shared: false,
};
