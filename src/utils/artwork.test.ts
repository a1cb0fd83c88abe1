import {selectDistinctSubjects} from './artwork';

test('any three neighbouring ids have three different subjects', () => {
  const ids = Array.from({length: 100}, (_, index) => `article-${index ** 2}`);

  const subjects = selectDistinctSubjects(ids);

  const distinctCounts = ids
    .slice(2)
    .map((_, index) => new Set(subjects.slice(index, index + 3)).size);
  expect(new Set(distinctCounts)).toEqual(new Set([3]));
});
