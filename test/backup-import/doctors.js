import { randomUUID } from 'node:crypto';
import { openBackup } from '@/backup-file/read-backup';
import { makeFullBackup, makeShareFile } from '@/backup/create/make-files';
import * as schema from '@/db/schema';
import { en } from '@/i18n/en';
import { applyImport } from '@/merge/apply-import';
import { previewImport } from '@/merge/preview-import';
import { NO_CHOICES, withChoice } from '@/merge/rules/choices';
import { saveNote } from '@/notes/note-queries';
import { saveField } from '@/patients/record';
import { BACKUP_TABLES } from '@/tables';
import { fakeClock, fakePorts } from '../fakes/ports';
import { quickSubtle } from '../fakes/quick-ports';
import { editHandover, wardOf } from '../support/notebook';

export const PASSPHRASE = 'correct horse';

export const subtle = quickSubtle;

/** Every row of every table, in an order that doesn't depend on how it got there. */
export function everyRow(notebook) {
  return notebook.read(async ({ db }) => {
    const tables = {};
    for (const name of BACKUP_TABLES) {
      tables[name] = await db
        .select()
        .from(schema[name])
        .orderBy(schema[name].id ?? schema[name].foreignId);
    }
    return tables;
  });
}

const bothOf = ({ mine, theirs }) => ({ both: [mine.says, theirs.says].filter(Boolean).join('\n') });

/**
 * Imports a file with the same `choice` for every patient. `area` is where all of a share file's patients go. A clash
 * gets the answer that is named for its field, or else `answer`. `tick` lists the kinds of offer to take.
 */
export async function receive(
  { ports, notebook },
  { file, passphrase },
  {
    area,
    meanwhile,
    report = () => {},
    undeleteTemplates,
    undeletedAreaIds = [],
    chosen,
    only,
    answer,
    tick = [],
    decide,
    ...choice
  } = {},
) {
  const backup = await openBackup(ports.crypto.subtle, file, passphrase);
  const preview = await previewImport(notebook, backup, () => {}, chosen, only);
  const areas = new Map(preview.areas.map(({ row }) => [row.id, area]));
  const answerTo = (clash, given = choice[clash.field] ?? answer) => [
    clash.key,
    given === 'both' ? bothOf(clash) : given,
  ];
  const choices = withChoice(
    { ...NO_CHOICES, areas, undeleteTemplates, undeletedAreaIds },
    preview.patients,
    ({ match }) => ({
      ...choice,
      answers: Object.fromEntries(match?.clashes.map((clash) => answerTo(clash)) ?? []),
      ticks: Object.fromEntries(match?.offers.map(({ key, kind }) => [key, tick.includes(kind)]) ?? []),
      ...(match && decide?.(match)),
    }),
  );
  await meanwhile?.();
  return applyImport(notebook, { backup, preview, choices }, en, report);
}

export async function doctorWith(patients, clock) {
  const ports = fakePorts({ clock });
  ports.crypto.subtle = subtle;
  const ward = await wardOf(patients, ports);
  const { notebook, rows } = ward;
  const sent = async (making) => ({ file: await making, passphrase: PASSPHRASE });
  const column = async (table, field) => (await rows(schema[table])).map((row) => row[field]).sort();
  return {
    ...ward,
    id: ward.ids[0],
    column,
    everything: () => everyRow(notebook),
    write: (patientId, field, text) => saveField(notebook, patientId, field, text),
    async note(patientId, body, more) {
      const content = { id: randomUUID(), patientId, kind: 'round', title: null, copiedFromId: null, body, ...more };
      await saveNote(notebook, content);
      return content.id;
    },
    handOver: (patientId, field, text) => editHandover(notebook, patientId, field, text),
    share: async (ids) => sent(makeShareFile(ports, notebook, ids ?? (await column('patient', 'id')), PASSPHRASE)),
    backUp: () => sent(makeFullBackup(ports, notebook, PASSPHRASE)),
    preview: async ({ file, passphrase }) =>
      previewImport(notebook, await openBackup(subtle, file, passphrase), () => {}),
    async compare(sent) {
      return (await this.preview(sent)).patients[0].match;
    },
    receive: (sent, options) => receive(ward, sent, options),
  };
}

/** One doctor for each list of patients. Their clock moves on whenever it is read, so each edit is later than the last. */
export async function doctors(...lists) {
  const still = fakeClock();
  const clock = { ...still, now: () => (still.advance(1000), still.now()) };
  const all = [];
  for (const patients of lists) all.push(await doctorWith(patients, clock));
  return all;
}

/** Two doctors, of whom the second has imported the first's patients. */
export async function colleagues(patients = [{ name: 'Amina Haddad', mrn: '001' }]) {
  const [ana, ben] = await doctors(patients, []);
  await ben.receive(await ana.share());
  return [ana, ben, ana.id];
}
