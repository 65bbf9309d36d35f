import type { Direction } from '@/text/direction';
import { areas } from './areas';
import { backup } from './backup';
import { common } from './common';
import { companion } from './companion';
import { dates } from './dates';
import { documents } from './documents';
import { fileImport } from './file-import';
import { followUps } from './follow-ups';
import { handover } from './handover';
import { listImport } from './list-import';
import { lock } from './lock';
import { notes } from './notes';
import { patients } from './patients';
import { present } from './present';
import { recovery } from './recovery';
import { results } from './results';
import { search } from './search';
import { settings } from './settings';
import { setup } from './setup';
import { templates } from './templates';

export const en = {
  language: 'en',
  direction: 'ltr' as Direction,
  /** What the language's speakers call it, which is how a switch names it in any language. */
  ownName: 'English',
  areas,
  backup,
  common,
  companion,
  dates,
  documents,
  fileImport,
  followUps,
  handover,
  listImport,
  lock,
  notes,
  patients,
  present,
  recovery,
  results,
  search,
  settings,
  setup,
  templates,
};
