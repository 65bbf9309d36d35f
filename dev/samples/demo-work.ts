export type Due = 'overdue' | 'today' | 'later' | 'undated';

// Invented, like the patients. None of it is clinical guidance.

export interface DemoWork {
  jobs?: [text: string, due: Due, state?: 'waiting' | 'done'][];
  /** One text a day, as a doctor would type it. The last is this morning's. */
  results?: string[];
  labels?: string[];
  leavingInDays?: number;
}

const [HADDAD, WEEKEND] = ['Dr Haddad', 'Weekend'];

/** What makes the day busy, by bed. */
export const DEMO_WORK: Record<string, DemoWork> = {
  A1: {
    jobs: [
      ['Check the echo report', 'today'],
      ['Update her daughter', 'undated'],
      ['Daily weight', 'undated', 'done'],
    ],
    results: ['Na 134 K 4.4 Creat 121', 'Na 131 K 4.2 Creat 130', 'Na 128 K 4.1 Creat 138'],
    labels: [HADDAD, WEEKEND],
  },
  A2: {
    jobs: [
      ['Repeat lactate', 'overdue'],
      ['Chase blood cultures', 'later', 'waiting'],
      ['Review urine output', 'today'],
      ['Ask outreach to review', 'today'],
      ['Repeat chest film', 'undated'],
    ],
    results: [
      'BP 128/74 HR 92 CRP 98 WCC 13.1 Creat 102',
      'BP 116/70 HR 98 CRP 131 WCC 14.8 Creat 118',
      'BP 104/62 HR 104 CRP 164 WCC 16.2 Creat 139',
      'BP 88/52 HR 116 CRP 212 WCC 18.4 Creat 164 Lactate 2.8',
    ],
    labels: [HADDAD, WEEKEND],
  },
  A3: { results: ['CRP 88 WCC 12.0', 'CRP 51 WCC 9.3'], leavingInDays: 1 },
  A4: {
    jobs: [
      ['Book the anticoagulation clinic', 'undated'],
      ['Order take-home drugs', 'today'],
    ],
    results: ['Hb 131 Trop <5'],
    labels: [HADDAD],
    leavingInDays: 1,
  },
  B1: {
    jobs: [
      ['متابعة مزرعة البول', 'undated', 'waiting'],
      ['Renal ultrasound', 'later'],
      ['Review the cannula', 'undated'],
    ],
    results: ['حرارة ٣٨٫٩ CRP 176', 'حرارة ٣٧٫٤ CRP 120'],
  },
  B2: {
    jobs: [
      ['Repeat potassium and gas', 'today'],
      ['ECG', 'undated', 'done'],
      ['Diabetes nurse review', 'undated', 'waiting'],
      ['Check ketones', 'today'],
    ],
    results: ['pH 7.12 Ketones 5.4 K 5.1 BE -16.2', 'pH 7.31 Ketones 1.1 K 5.9 (haemolysed) BE -4.2'],
    labels: [WEEKEND],
  },
  B3: { results: ['SpO2 88% 2L, pCO2 6.8', 'SpO2 89% 1L, pCO2 6.1'], labels: [HADDAD], leavingInDays: 3 },
  B4: {
    jobs: [
      ['Phone his son with an update', 'undated'],
      ['Lying and standing BP', 'today'],
      ['Therapy assessment', 'undated', 'waiting'],
    ],
    results: ['Na 133 Ca 2.31 CRP 12'],
  },
  B10: {
    jobs: [
      ['Stool culture', 'undated', 'waiting'],
      ['Abdominal film', 'today'],
      ['Book sigmoidoscopy', 'later'],
    ],
    results: ['CRP 74 Hb 108 Alb 31', 'CRP 58 Hb 104 Alb 30', 'CRP 39 Hb 103 Alb 30'],
    labels: [WEEKEND],
  },
  B11: {
    jobs: [
      ['Coeliac serology', 'undated', 'waiting'],
      ['Request endoscopy', 'undated'],
      ['Repeat Hb', 'later'],
    ],
    results: ['Hb 71 MCV 68 Plt 402', 'Hb 92 MCV 72 Plt 377'],
    labels: [HADDAD],
  },
  B12: {
    jobs: [
      ['Pain review', 'today'],
      ['Tell haematology', 'undated'],
    ],
    results: ['Hb 82 Bili 41', 'Hb 80 Bili 38'],
  },
  SR1: {
    jobs: [
      ['Review isolation', 'later'],
      ['Stop the drip if drinking', 'undated'],
    ],
    leavingInDays: 0,
  },
  1: {
    jobs: [
      ['Write the discharge letter', 'today'],
      ['Sick note', 'undated'],
    ],
    leavingInDays: 0,
  },
  2: {
    jobs: [
      ['Review the contrast film', 'overdue'],
      ['Prescribe fluids', 'today'],
      ['Group and save', 'undated'],
    ],
    results: ['K 3.8 Lactate 1.2', 'K 3.3 Lactate 1.6'],
    labels: [WEEKEND],
  },
  3: {
    jobs: [
      ['Tell theatre about latex', 'today'],
      ['Clotting screen', 'undated', 'waiting'],
    ],
    results: ['Bili 18 ALP 96 CRP 142'],
  },
  4: {
    jobs: [
      ['Histology', 'undated', 'waiting'],
      ['Wound check', 'later'],
    ],
    results: ['CRP 148 Hb 112', 'CRP 121 Hb 109', 'CRP 86 Hb 110'],
    leavingInDays: 2,
  },
  '4a': {
    jobs: [
      ['Chase the MRCP slot', 'later'],
      ['Repeat liver tests', 'later'],
    ],
    results: ['Bili 52 ALT 310', 'Bili 33 ALT 204'],
  },
  5: {
    jobs: [
      ['حجز تنظير القولون', 'undated'],
      ['Review the diet', 'later'],
    ],
  },
  6: {
    jobs: [
      ['Foot MRI', 'undated', 'waiting'],
      ['Tissue culture', 'later', 'waiting'],
      ['Arterial duplex', 'undated'],
    ],
    results: ['HbA1c 86 CRP 64'],
  },
  7: {
    jobs: [
      ['Pain team review', 'today'],
      ['Chest physiotherapy', 'undated'],
    ],
  },
  8: { jobs: [['Stone clinic referral', 'undated']], leavingInDays: 0 },
  12: {
    jobs: [
      ['Evening calcium', 'today'],
      ['Remove the drain', 'later'],
    ],
    results: ['Ca 2.24 PTH 2.9'],
    leavingInDays: 1,
  },
  C1: {
    jobs: [
      ['Check magnesium', 'today'],
      ['Review telemetry', 'today'],
      ['Echo', 'undated', 'waiting'],
    ],
    results: ['Trop 8400 K 3.9', 'Trop 11,200 K 3.7 Mg 0.71'],
    labels: [WEEKEND],
  },
  C2: {
    jobs: [
      ['Pacing check', 'today'],
      ['Chest film', 'undated', 'done'],
    ],
    leavingInDays: 1,
  },
  C3: { jobs: [['Request cardiac MRI', 'undated']], results: ['Trop 640 CRP 44', 'Trop 410 CRP 31'] },
  C4: {
    jobs: [
      ['Confirm the angiogram slot', 'later'],
      ['Warn the lab: contrast', 'undated'],
    ],
    results: ['Trop 212 Creat 96'],
  },
  C5: {
    jobs: [
      ['Thyroid function', 'undated', 'waiting'],
      ['Repeat ECG', 'later'],
    ],
  },
  C6: {
    jobs: [
      ['Valve CT', 'later'],
      ['Dental review', 'undated'],
    ],
  },
};
