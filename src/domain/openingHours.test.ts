import { describeNextChange } from './openingHours';

test.each([
  ['open', { day: 4, time: '02:00', dayOffset: 1 }, 'Closes 02:00'],
  ['open', { day: 5, time: '18:00', dayOffset: 2 }, 'Closes Friday 18:00'],
  ['open', null, 'Open 24 hours'],
  ['closed', { day: 3, time: '15:00', dayOffset: 0 }, 'Opens 15:00'],
  ['closed', { day: 4, time: '09:00', dayOffset: 1 }, 'Opens tomorrow 09:00'],
  ['closed', { day: 0, time: '09:00', dayOffset: 4 }, 'Opens Sunday 09:00'],
  ['closed', null, undefined],
])('%s with the change %j reads %s', (status, nextChange, expectedText) => {
  expect(describeNextChange({ status, nextChange })).toBe(expectedText);
});
