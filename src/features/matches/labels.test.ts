import {createMatch, createScheduledMatch} from 'test/factories/matches';
import {formatSideName, formatStartTime} from './labels';

const NOW = Date.parse('2027-01-27T12:00:00Z');

test.each([
  ['exact', '2027-01-27T19:30:00Z', 'Europe/London', 'Today 19:30'],
  ['exact', '2027-01-27T19:30:00Z', 'Australia/Melbourne', 'Tomorrow 06:30'],
  [
    'not_before',
    '2027-01-27T19:30:00Z',
    'Europe/Rome',
    'Today, not before 20:30',
  ],
  ['date_only', '2027-02-03T12:00:00Z', 'Pacific/Auckland', 'Feb 3'],
  ['date_only', '2027-02-03T12:00:00Z', 'Pacific/Honolulu', 'Feb 3'],
] as const)(
  'formats %s start %s in %s',
  (startTimeType, startTime, timeZone, expected) => {
    const match = createScheduledMatch({startTimeType, startTime});

    expect(formatStartTime(match, NOW, {timeZone, uses24HourClock: true})).toBe(
      expected,
    );
  },
);

test.each([
  ['Alejandro Davidovich Fokina', 'Davidovich Fokina', 'A. Davidovich Fokina'],
  ['Zheng Qinwen', 'Zheng', 'Q. Zheng'],
  ['Lin Li', 'Li', 'L. Li'],
  ['Buyunchaokete', 'Buyunchaokete', 'Buyunchaokete'],
])('abbreviates %s', (name, shortName, expected) => {
  const players = [{name, shortName, topicId: 'player', country: null}];

  expect(formatSideName({players, seed: null}, 'initial')).toBe(expected);
});

test('names a doubles pair by surnames', () => {
  const {sideA} = createMatch({playerA: 'Sara Errani / Jasmine Paolini'});

  expect(formatSideName(sideA, 'initial')).toBe('Errani / Paolini');
});
