import {createPoll} from 'test/factories/posts';
import {describePoll} from './pollStatus';

test.each([
  ['2027-02-03T11:59:00Z', '1,200 votes · 7 days left'],
  ['2027-01-27T13:00:00Z', '1,200 votes · 1 hour left'],
  ['2027-01-27T12:00:10Z', '1,200 votes · 1 min left'],
  ['2027-01-27T12:00:00Z', '1,200 votes'],
])('closesAt=%s reads “%s”', (closesAt, expected) => {
  expect(
    describePoll(createPoll({closesAt, voteCount: 1200}), Date.now()),
  ).toBe(expected);
});
