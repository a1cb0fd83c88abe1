import {BETTING, SWIATEK, WIMBLEDON} from 'test/factories/topics';
import {describeTopic} from './describeTopic';

test.each([
  ['Women’s tour', SWIATEK],
  ['Grass court', WIMBLEDON],
  ['Grass · Men’s tour', {...WIMBLEDON, tourTopicId: 'mens-tour'}],
  ['Theme', BETTING],
])('returns "%s"', (expected, topic) => {
  expect(describeTopic(topic)).toBe(expected);
});
