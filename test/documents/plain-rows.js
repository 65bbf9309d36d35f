import { randomUUID } from 'node:crypto';
import { en } from '@/i18n/en';
import { newPatientRow } from '@/patients/patient-row';

export const NOW = new Date('2027-01-07T09:00');

export const patientWith = (values) =>
  newPatientRow(
    { at: NOW.toISOString(), newId: randomUUID },
    { areaId: 'area', name: 'Amina Haddad', roundPosition: 0, ...values },
  );

/** Enough of a right-to-left dictionary to show that no output assumes English. */
export const rightToLeft = {
  ...en,
  language: 'ar',
  direction: 'rtl',
  patients: { ...en.patients, bed: (bed) => `سرير ${bed}`, fromLastAdmission: 'من التنويم السابق' },
  documents: { ...en.documents, due: (time) => `الموعد ${time}` },
  templates: {
    ...en.templates,
    defaults: { ...en.templates.defaults, brief: { name: 'موجز', body: 'المريض {name}' } },
  },
};
