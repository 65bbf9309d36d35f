const DAILY = `PROGRESS NOTE {date}
{name} · MRN {mrn} · Age {age} · {sex}
{area} · Bed {bed}
Allergies: {allergies}
Resuscitation: {resus}
Diagnosis: {diagnosis}

{note}

Problems:
{problems}

Medications:
{medications}

Investigations:
{investigations}

Outstanding:
{followups}`;

const BRIEF = `Bed {bed} · {name} · MRN {mrn} · Age {age} · {sex}
Diagnosis: {diagnosis}
Allergies: {allergies}

Note of {date}:
{note}`;

const DISCHARGE = `DISCHARGE SUMMARY
{name} · MRN {mrn} · Age {age} · {sex}
Date of birth: {dob}
{area}
Admitted: {admitted}
Expected discharge: {expected}
Discharged: {discharged}
Allergies: {allergies}
Resuscitation: {resus}
Admitting diagnosis: {diagnosis}

Problems:
{problems}

Past medical history:
{pmh}

Past surgical history:
{psh}

Hospital course:
{course}

Latest results:
{results}

Investigations:
{reports}

Procedures:
{procedures}

Consultations:
{consultations}

Inpatient medications:
{medications}

Note of {date}:
{note}

Outstanding:
{followups}`;

export const templates = {
  title: 'Templates',
  eyebrow: 'For exporting notes',
  defaults: {
    daily: { name: 'Daily progress', body: DAILY },
    brief: { name: 'Brief', body: BRIEF },
    discharge: { name: 'Discharge summary', body: DISCHARGE },
  },
  new: 'New template',
  untitled: 'Untitled template',
  noText: 'No text yet',
  duplicate: 'Duplicate',
  copyName: (name: string): string => `${name} (copy)`,
  deleted: 'Template deleted',
  empty: { title: 'No templates', message: 'Add one of your own, or restore the three defaults.' },
  restore: {
    action: 'Restore the defaults',
    question: {
      title: 'Restore the default templates?',
      message: 'Your changes to the three defaults will be lost. Templates that you added stay as they are.',
      confirm: 'Restore',
    },
    done: 'Defaults restored',
  },
  editor: {
    title: 'Edit template',
    name: 'Template name',
    body: 'Template text',
    bodyHint: 'Type your headings, and tap a placeholder to insert it',
    insert: 'Insert a placeholder',
    insertLabel: (placeholder: string): string => `Insert ${placeholder}`,
    preview: 'Preview with an invented patient',
    unknown: (typed: string[]): string => `Not a placeholder, so it stays as typed: ${typed.join(' ')}`,
  },
  placeholders: {
    name: 'Name',
    dob: 'Date of birth',
    age: 'Age',
    sex: 'Sex',
    mrn: 'MRN',
    bed: 'Bed',
    area: 'Area',
    date: 'Date',
    note: 'Note',
    admitted: 'Admission date',
    discharged: 'Discharge date',
    expected: 'Expected discharge',
    diagnosis: 'Diagnosis',
    allergies: 'Allergies',
    resus: 'Resuscitation',
    pmh: 'Medical history',
    psh: 'Surgical history',
    problems: 'Problems',
    medications: 'Medications',
    investigations: 'Investigations',
    results: 'Latest results',
    reports: 'Investigations without results',
    procedures: 'Procedures',
    consultations: 'Consultations',
    course: 'Hospital course',
    followups: 'Follow-ups',
  },
  example: {
    name: 'Alex Example',
    dob: '3 Mar 1959',
    age: '67',
    sex: 'Male',
    mrn: '000000',
    bed: 'A1',
    area: 'Example ward',
    date: '7 Jan 2027',
    note: 'Slept well. Walking to the day room.',
    admitted: '4 Jan 2027',
    discharged: '7 Jan 2027',
    expected: '8 Jan 2027',
    diagnosis: 'Pneumonia',
    allergies: 'Latex',
    resus: 'For resuscitation',
    pmh: 'Hypertension',
    psh: 'Appendicectomy',
    problems: '1. Cough\n2. Poor appetite',
    medications: 'As on the drug chart',
    investigations: '7 Jan 2027, 06:00: Hb 121\nChest X-ray on admission',
    results: '7 Jan 2027, 06:00: Hb 121',
    reports: 'Chest X-ray on admission',
    procedures: 'IV cannula',
    consultations: 'Physiotherapy',
    course: 'Admitted with three days of cough.',
    followups: 'Call the family',
  },
  export: {
    title: 'Export',
    template: 'Template',
    note: 'Note',
    noNote: 'No note',
    allToday: (notes: number): string => `All of today’s notes (${notes})`,
    previous: 'Previous patient',
    next: (patient: string): string => `Next: ${patient}`,
    last: 'This is the last patient',
    manage: 'Edit templates',
    preview: 'Preview',
    heading: 'Heading on each PDF page',
    noHeading: 'The PDF holds only the text below.',
    olderNote: (noteDate: string, recordDate: string): string =>
      `The note is from ${noteDate}. The record’s sections are as of ${recordDate}.`,
    copy: 'Copy',
    copied: (patient: string): string => `Copied for ${patient}`,
    share: 'Share',
    pdf: 'PDF',
    pdfLabel: 'Print to PDF',
  },
};
