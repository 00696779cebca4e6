import { setLanguage } from '@/i18n/formatMessage';

import { formatDistance, formatDuration } from './measurements';

test.each([
  [124, 'km', '120 m'],
  [996, 'km', '1 km'],
  [1260, 'km', '1.3 km'],
  [12_600, 'km', '13 km'],
  [30, 'mi', '100 ft'],
  [2414, 'mi', '1.5 mi'],
])('%i m in %s is %s', (meters, units, expectedText) => {
  expect(formatDistance(meters, units)).toBe(expectedText);
});

test.each([
  [0.2, '1 min'],
  [59.6, '1 h'],
  [90, '1 h 30 min'],
])('%d minutes is %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [2, 'دقيقتان'],
  [5, '5 دقائق'],
  [135, 'ساعتان و15 دقيقة'],
])('%d minutes in Arabic is %s', (minutes, expectedText) => {
  setLanguage('ar');
  expect(formatDuration(minutes)).toBe(expectedText);
});
