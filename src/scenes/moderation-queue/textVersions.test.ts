import {
  createModerationItem,
  createTextSnapshot,
} from 'test/factories/moderation';
import {
  BODY_PREVIEW_LENGTH,
  listTextVersions,
  truncateBody,
} from './textVersions';

const ORIGINAL = createTextSnapshot();
const EDITED = createTextSnapshot({body: 'Sold.'});

test('an unchanged item has one unlabelled version', () => {
  expect(listTextVersions(createModerationItem())).toEqual([{text: ORIGINAL}]);
});

test('an item that was hidden without a report shows its current text', () => {
  expect(listTextVersions(createModerationItem({reportedTexts: []}))).toEqual([
    {text: ORIGINAL},
  ]);
});

test('an edited item shows the reported text before the current one', () => {
  const item = createModerationItem({
    reportedTexts: [ORIGINAL],
    currentText: EDITED,
  });

  expect(listTextVersions(item)).toEqual([
    {text: ORIGINAL, label: 'reported'},
    {text: EDITED, label: 'current'},
  ]);
});

test('a profile with an unchanged name has no version', () => {
  expect(
    listTextVersions(createModerationItem({targetType: 'profile'})),
  ).toEqual([]);
});

test('truncation keeps surrogate pairs whole', () => {
  const expectedText = `a${'🎾'.repeat(BODY_PREVIEW_LENGTH - 1)}`;

  expect(truncateBody(`${expectedText}🎾`)).toBe(`${expectedText}…`);
});
