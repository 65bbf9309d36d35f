import fc from 'fast-check';
import { asTask, liftLines, withHeadings } from '@/text/lifted-lines';

test.each([
  ['Plan:\n1. Repeat Hb\n2) CT head\n3.Call son', ['Repeat Hb', 'CT head', 'Call son']],
  ['Plan:\n1. Stop:\n- warfarin\n2. CT head', ['Stop: warfarin', 'CT head']],
  ['1. Stop:\nwarfarin\n2. CT head', ['Stop: warfarin', 'CT head']],
  ['1. If Hb <70\n- transfuse\n2. CT', ['If Hb <70', 'If Hb <70: transfuse', 'CT']],
  ['Plan:\n- Continue\n- CT head', ['Continue', 'CT head']],
  ['If febrile:\ncultures\nStart: tazocin', ['If febrile: cultures', 'If febrile: Start: tazocin']],
  [
    'Warfarin\n- stopped\nBisoprolol\n  continue',
    ['Warfarin', 'Warfarin: stopped', 'Bisoprolol', 'Bisoprolol: continue'],
  ],
  ['Warfarin\nHELD\nEnoxaparin', ['Warfarin', 'HELD', 'Enoxaparin']],
  ['Held\nRamipril\nRegular\nApixaban', ['Held: Ramipril', 'Regular: Apixaban']],
  ['-ve cultures', ['-ve cultures']],
  ['Plan: daily weights', ['daily weights']],
  ['Stop:\nwarfarin\naspirin\n\nRepeat INR', ['Stop: warfarin', 'Stop: aspirin', 'Repeat INR']],
  ['Stop:\n\nwarfarin', ['Stop: warfarin']],
  ['STOP\nwarfarin\nStart\napixaban', ['STOP: warfarin', 'Start: apixaban']],
  ['Stop:\nwarfarin: INR 5\nStart: apixaban', ['Stop: warfarin: INR 5', 'Start: apixaban']],
  ['Stop:\n- warfarin\n\n- aspirin\nRepeat INR', ['Stop: warfarin', 'Stop: aspirin', 'Repeat INR']],
  ['Stop: warfarin\n  aspirin\nRepeat INR', ['Stop: warfarin', 'Stop: aspirin', 'Repeat INR']],
  ['Plan:\n- Hold:\n  - ramipril\n- Fluids', ['Hold: ramipril', 'Fluids']],
  ['If febrile:\nStop:\nchemo', ['If febrile: Stop: chemo']],
  ['If K > 6\n- insulin', ['If K > 6', 'If K > 6: insulin']],
  ['# AKI\nfluids\n# AF\nECG', ['AKI', 'AKI: fluids', 'AF', 'AF: ECG']],
  ['2.5 mg bisoprolol\n-500 ml balance\nHb at 14:00', ['2.5 mg bisoprolol', '-500 ml balance', 'Hb at 14:00']],
  ['الخطة:\n١. صورة صدر\nإيقاف:\n- وارفارين', ['صورة صدر', 'إيقاف: وارفارين']],
])('a line of %j keeps the heading that gives it its meaning', (note, tasks) => {
  expect(liftLines(note).map(asTask)).toEqual(tasks);
});

test('outside a follow-up, a plan still says that it is one', () => {
  expect(liftLines('Plan:\n- CT head').map(withHeadings)).toEqual(['Plan: CT head']);
});

test('every line that is no heading is offered, in order', () => {
  const line = fc.tuple(
    fc.constantFrom('', '  ', '- ', '  - ', '3. '),
    fc.constantFrom('Stop:', 'ECG', 'K 5.9', 'صورة', ''),
  );
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const written = lines.filter(([, text]) => text);
      const lifted = liftLines(written.map((parts) => parts.join('')).join('\n'));
      expect(lifted.map(({ text }) => text).filter((text) => text !== 'Stop:')).toEqual(
        written.map(([, text]) => text).filter((text) => text !== 'Stop:'),
      );
    }),
  );
});
