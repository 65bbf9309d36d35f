import type { PatientChanges } from '@/patients/patient-row';

// Invented patients with model-written records. None of it is clinical guidance.

export interface DemoPatient {
  who: [bed: string, name: string, age: number, sex: 'M' | 'F', diagnosis: string];
  record: PatientChanges;
  /** Oldest first. */
  notes: string[];
  seen?: boolean;
}

const medicine: DemoPatient[] = [
  {
    who: ['A1', 'Margaret Okafor', 78, 'F', 'Decompensated heart failure'],
    seen: true,
    record: {
      pmh: 'Heart failure, EF 35%\nAtrial fibrillation\nCKD stage 3',
      psh: 'Right hip replacement, 2019',
      problems: '1. Fluid overload\n2. AF, rate controlled',
      medications: 'Furosemide IV\nBisoprolol\nApixaban',
      investigations: 'Creatinine 138, K 4.1\nChest film: small effusions',
      resusStatus: 'DNACPR',
    },
    notes: [
      'Breathless on two pillows.\nWeight 74.2 kg. Oedema to the knees.\nPlan: daily weights, fluid chart.',
      'Slept flat for the first time.\nWeight 72.6 kg. Oedema to mid-shin.\nPlan: daily weights, fluid chart.',
    ],
  },
  {
    who: ['A2', 'أحمد عبد الله', 67, 'M', 'Pneumonia, right lower lobe'],
    record: {
      unstableReason: 'BP 88/52 overnight',
      allergies: 'Penicillin (rash)',
      pmh: 'Type 2 diabetes\nHypertension',
      psh: 'Appendicectomy, 1984',
      problems: '1. Right lower lobe pneumonia\n2. Hypotension overnight\n3. Acute kidney injury',
      medications: 'Levofloxacin IV, day 3\nInsulin sliding scale\nRamipril held',
      investigations: 'CRP 212 (was 164), lactate 2.8\nCreatinine 164 (baseline 90)',
      procedures: 'Urinary catheter, last night',
      consultations: 'Critical care outreach aware',
      hospitalCourse: 'Admitted with three days of fever and cough. Oxygen need rose on day 3.',
    },
    notes: [
      'Fever and productive cough.\nSats 94% on 2 L.\nCrackles at the right base.\nPlan: cultures, antibiotics.',
      'Still febrile.\nSats 93% on 2 L.\nCrackles at the right base.\nPlan: cultures, antibiotics.',
      'More drowsy this morning.\nSats 92% on 4 L.\nCrackles at the right base.\nتم إبلاغ الابن بالحالة والخطة.\nPlan: hourly observations, repeat lactate.',
    ],
  },
  {
    who: ['A3', "Sam O'Brien", 36, 'M', 'Cellulitis, left leg'],
    seen: true,
    record: { pmh: 'Eczema', problems: 'Cellulitis, edge marked', medications: 'Flucloxacillin IV' },
    notes: ['Redness to the knee, edge marked.\nLeg elevated.', 'Redness inside the mark. No fever.\nLeg elevated.'],
  },
  {
    who: ['A4', 'Inès Møller', 54, 'F', 'Pulmonary embolism'],
    seen: true,
    record: {
      pmh: 'Asthma',
      psh: 'Knee arthroscopy, last month',
      problems: 'Segmental PE after surgery',
      medications: 'Apixaban',
      investigations: 'CTPA: right segmental embolus',
    },
    notes: ['Pleuritic pain easing. On room air.', 'Walking the corridor. Hopes to go home tomorrow.'],
  },
  {
    who: ['B1', 'فاطمة الزهراء حسن', 72, 'F', 'التهاب الكلى الحاد'],
    record: {
      pmh: 'السكري من النوع الثاني\nقصور الغدة الدرقية',
      problems: 'التهاب الكلى الحاد\nE. coli in urine',
      medications: 'Ceftriaxone IV\nLevothyroxine',
    },
    notes: ['حرارة وألم في الخاصرة اليسرى.\nTemp 38.9', 'الحرارة انخفضت والشهية أفضل.\nTemp 37.4'],
  },
  {
    who: ['B2', 'Elif Yılmaz', 25, 'F', 'Diabetic ketoacidosis'],
    record: {
      followReason: 'K 5.9, repeat due',
      pmh: 'Type 1 diabetes since age 11',
      problems: '1. DKA, resolving\n2. High potassium',
      medications: 'Insulin infusion\nIV fluids',
      investigations: 'pH 7.31, ketones 1.1, K 5.9',
      consultations: 'Diabetes nurse to see',
    },
    notes: ['Vomiting has stopped. Ketones falling.\nPlan: repeat gas and potassium.'],
  },
  {
    who: ['B3', 'Omar Ali Hassan', 61, 'M', 'COPD exacerbation'],
    record: {
      pmh: 'COPD\nEx-smoker',
      problems: 'Infective exacerbation',
      medications: 'Prednisolone\nNebulisers',
      allergies: '',
    },
    notes: ['Wheezy, speaking in phrases.\nSats 89% on 1 L.', 'Full sentences today.\nSats 89% on 1 L.'],
  },
  {
    who: ['B4', 'Henryk Wałęsa', 84, 'M', 'Fall with delirium'],
    record: {
      pmh: 'Parkinson’s disease\nHearing loss',
      problems: '1. Delirium\n2. Postural drop',
      medications: 'Co-careldopa',
      resusStatus: 'DNACPR, discussed with son',
    },
    notes: ['Muddled overnight. CT head clear.', 'Knows the day and the place this morning.'],
  },
  {
    who: ['B10', 'Priya Raman', 43, 'F', 'Ulcerative colitis flare'],
    record: {
      pmh: 'Ulcerative colitis',
      problems: 'Flare, day 3 of steroids',
      medications: 'Hydrocortisone IV',
      consultations: 'Gastroenterology, daily',
    },
    notes: ['Eight stools in 24 hours.\nAbdomen soft.', 'Five stools in 24 hours.\nAbdomen soft.'],
  },
  {
    who: ['B11', 'Mona El-Sayed', 58, 'F', 'Anaemia, cause unknown'],
    record: {
      problems: 'Hb 71 on admission',
      investigations: 'Ferritin 6',
      procedures: 'Two units transfused',
      resusStatus: '',
    },
    notes: ['Less dizzy since the transfusion. Hb 92.'],
  },
  {
    who: ['B12', 'Daniel Mensah', 29, 'M', 'Sickle cell crisis'],
    record: {
      pmh: 'Sickle cell disease',
      problems: 'Pain in back and thighs',
      medications: 'Analgesia per his care plan',
      allergies: 'Codeine (vomiting)',
    },
    notes: ['Pain 6 of 10, down from 9. Chest clear.'],
  },
  {
    who: ['SR1', 'Li Wen Chen', 69, 'F', 'Influenza A'],
    record: { pmh: 'Hypertension', problems: 'Influenza, in a side room', medications: 'Oseltamivir' },
    notes: ['Fever settling. Eating a little.'],
  },
];

const surgery: DemoPatient[] = [
  {
    who: ['1', 'Tomás Ferreira', 22, 'M', 'Appendicitis, after surgery'],
    seen: true,
    record: { procedures: 'Laparoscopic appendicectomy' },
    notes: ['Back from theatre, comfortable.', 'Eating and walking. Wounds dry.'],
  },
  {
    who: ['2', 'خالد بن سعيد العمري', 55, 'M', 'Small bowel obstruction'],
    record: {
      followReason: 'Drain output rising',
      psh: 'Laparotomy, 2011',
      problems: 'Adhesional obstruction',
      procedures: 'Nasogastric tube',
    },
    notes: ['Distended, not tender.\nNil by mouth.', 'Tube drained 900 ml overnight.\nNil by mouth.'],
  },
  {
    who: ['3', 'Grace Whitfield', 47, 'F', 'Acute cholecystitis'],
    seen: true,
    record: { investigations: 'Ultrasound: stones, thick wall', allergies: 'Latex' },
    notes: ['Tender under the right ribs.', 'On tomorrow’s list. Consent signed.'],
  },
  {
    who: ['4', 'Ivan Petrov', 71, 'M', 'Right hemicolectomy, day 4'],
    record: { pmh: 'Caecal cancer', procedures: 'Right hemicolectomy' },
    notes: ['Sips only. No flatus yet.', 'Passed flatus. Free fluids.', 'Light diet. Catheter out.'],
  },
  {
    who: ['4a', 'Aoife Byrne', 33, 'F', 'Gallstone pancreatitis'],
    record: { investigations: 'Lipase 1,840' },
    notes: ['Pain easing. Drinking.'],
  },
  {
    who: ['5', 'مريم يوسف', 64, 'F', 'Diverticulitis'],
    record: { pmh: 'ارتفاع ضغط الدم' },
    notes: ['الألم أخف اليوم وبدأت بالسوائل.'],
  },
  {
    who: ['6', 'Kwame Boateng', 59, 'M', 'Infected foot ulcer'],
    record: { pmh: 'Type 2 diabetes', consultations: 'Vascular surgery, podiatry' },
    notes: ['Debrided yesterday. Base is clean.'],
  },
  {
    who: ['7', 'Sofia Rossi', 81, 'F', 'Rib fractures after a fall'],
    record: { pmh: 'Osteoporosis' },
    notes: ['Coughing well since the nerve block.'],
  },
  {
    who: ['8', 'Noah Lindqvist', 40, 'M', 'Renal colic'],
    record: { investigations: 'CT: 5 mm left ureteric stone' },
    notes: ['No pain since midnight.'],
  },
  {
    who: ['12', 'Hana Sato', 52, 'F', 'Thyroidectomy, day 1'],
    record: { procedures: 'Total thyroidectomy' },
    notes: ['Voice normal. Neck flat. Calcium 2.24.'],
  },
];

const coronaryCare: DemoPatient[] = [
  {
    who: ['C1', 'Robert Achterberg', 66, 'M', 'Anterior STEMI'],
    seen: true,
    record: {
      unstableReason: 'Runs of VT at 04:00',
      pmh: 'Hypertension\nSmoker',
      problems: '1. Anterior STEMI\n2. Non-sustained VT',
      procedures: 'Stent to the LAD',
    },
    notes: ['Free of pain since the stent.\nWrist site dry.', 'Two runs of VT, felt nothing.\nWrist site dry.'],
  },
  {
    who: ['C2', 'عائشة عبدالرحمن', 74, 'F', 'Complete heart block'],
    seen: true,
    record: { procedures: 'Dual-chamber pacemaker' },
    notes: ['Rate 34, dizzy on standing.', 'Paced at 60. Wound dry.'],
  },
  {
    who: ['C3', 'Lucas Moreau', 31, 'M', 'Myopericarditis'],
    seen: true,
    record: { investigations: 'Troponin falling' },
    notes: ['Pain better sitting forward.'],
  },
  {
    who: ['C4', 'Nasrin Karimi', 69, 'F', 'NSTEMI'],
    seen: true,
    record: { pmh: 'Type 2 diabetes', allergies: 'Iodinated contrast' },
    notes: ['No further pain. Waiting for angiography.'],
  },
  {
    who: ['C5', 'George Adeyemi', 77, 'M', 'Fast atrial fibrillation'],
    seen: true,
    record: { pmh: 'Hypertension' },
    notes: ['Rate 140.', 'Rate 88 at rest.'],
  },
  {
    who: ['C6', 'Beatriz Núñez', 83, 'F', 'Aortic stenosis with syncope'],
    seen: true,
    record: { consultations: 'Valve team on Friday' },
    notes: ['No more faints. Walking with one helper.'],
  },
];

export const DEMO_WARDS: Record<string, DemoPatient[]> = {
  'Ward 5': medicine,
  'Surgical 3': surgery,
  'Coronary care': coronaryCare,
};
