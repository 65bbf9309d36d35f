import { directionRuns, joinFields, ownDirection } from '@/text/direction';

test('each paragraph takes the direction of its first letter, or of the one before', () => {
  expect(directionRuns('Plan:\n1. الخطة IV\n120/80\n\nK 5.9', 'rtl')).toEqual([
    { direction: 'ltr', text: 'Plan:' },
    { direction: 'rtl', text: '1. الخطة IV\n120/80\n' },
    { direction: 'ltr', text: 'K 5.9' },
  ]);
});

test('an Arabic name is isolated from the bed and age around it', () => {
  expect(joinFields(['12', 'أحمد', '67M'], 'ltr', ' ')).toBe('\u200e12 \u2068أحمد\u2069 67M');
  expect(joinFields(['أحمد', '67M'], 'ltr', ' ')).toBe('\u200e\u2068أحمد\u2069 67M');
});

test('plain English gains no invisible marks', () => {
  expect(joinFields(['12', null, 'Sam', '', '67M'], 'ltr')).toBe('12 · Sam · 67M');
});

test('beds 12ب and ب12 run right to left, so that they look different, and 3-2 keeps its order', () => {
  expect(['12ب', 'ب12', '3-2', 'B2'].map((bed) => ownDirection(bed).direction)).toEqual(['rtl', 'rtl', 'ltr', 'ltr']);
});
