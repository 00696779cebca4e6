import { setLanguage } from '@/i18n/formatMessage';

import { createSystemDirectionsUrl, describeRouteTotals, describeStep } from './routes';

test.each([
  ['en', 'left', 'Via Sacra', 'Turn left onto Via Sacra'],
  ['en', 'left', null, 'Turn left'],
  ['en', 'steps', '', 'Take the steps'],
  ['ar', 'right', 'شارع المعز', 'انعطف يمينًا إلى شارع المعز'],
  ['ar', 'right', 'Via Sacra', 'انعطف يمينًا إلى \u2068Via Sacra\u2069'],
])('in %s, maneuver %s with street %p reads %s', (language, maneuver, streetName, expectedText) => {
  setLanguage(language);
  expect(describeStep({ maneuver, streetName })).toBe(expectedText);
});

test.each([
  ['km', '650 m · 9 min'],
  ['mi', '0.4 mi · 9 min'],
])('route totals in %s read %s', (units, expectedText) => {
  expect(describeRouteTotals({ distanceMeters: 648, durationSeconds: 530 }, units)).toBe(
    expectedText,
  );
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=51.477900,-0.001500&dirflg=w'],
  [
    'android',
    'https://www.google.com/maps/dir/?api=1&destination=51.477900%2C-0.001500&travelmode=walking',
  ],
])('the system directions link on %s asks for a walking route', (platform, expectedUrl) => {
  expect(createSystemDirectionsUrl({ lat: 51.4779, lng: -0.0015 }, platform)).toBe(expectedUrl);
});
