import {SINNER, SWIATEK, WIMBLEDON} from 'test/factories/topics';
import {listVisibleTopics} from './listVisibleTopics';

const suggestedTopics = [SINNER, WIMBLEDON, SWIATEK];

test('a selection beyond suggestionCount is listed first', () => {
  const choices = {suggestedTopics, cachedTopics: [SWIATEK]};

  expect(listVisibleTopics(choices, 'player', 1)).toEqual([SWIATEK, SINNER]);
});

test('a selected suggestion keeps its index', () => {
  const choices = {suggestedTopics, cachedTopics: [SWIATEK]};

  expect(listVisibleTopics(choices, 'player', 2)).toEqual([SINNER, SWIATEK]);
});
