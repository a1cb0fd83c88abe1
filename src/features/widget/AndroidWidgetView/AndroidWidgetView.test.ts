import {Children, type JSX} from 'react';
import {FlexWidget, SvgWidget, TextWidget} from 'react-native-android-widget';
import type {Widget} from 'data/api/generated/client';
import {createWidget, createWidgetMatch} from 'test/factories/widget';
import {AndroidWidgetView} from '.';

const COMPACT_HEIGHT = 150;

/** Calls each component directly, as the library does, so a hook, fragment or null result throws. */
function listPrimitiveProps({
  type,
  props,
}: JSX.Element): JSX.Element['props'][] {
  if (![FlexWidget, SvgWidget, TextWidget].includes(type)) {
    return listPrimitiveProps(type(props));
  }
  const children = Children.toArray(props.children) as JSX.Element[];
  return [props, ...children.flatMap(listPrimitiveProps)];
}

function renderWidget(content: Widget | null, height = COMPACT_HEIGHT) {
  const timeFormat = {timeZone: 'Europe/Rome', uses24HourClock: true};
  const nodes = listPrimitiveProps(
    AndroidWidgetView({content, height, now: Date.now(), timeFormat}),
  );
  return {
    text: nodes.flatMap(node => node.text || []).join(' | '),
    links: nodes.filter(node => node.clickAction === 'OPEN_URI'),
  };
}

test('shows the score with the local time of the data', () => {
  expect(renderWidget(createWidget({headlines: []})).text).toBe(
    'LIVE | Australian Open · SF | as of 10:38 | 🇮🇹 | J. Sinner | 2 | 6 | 0 | 4 | 🇷🇸 | N. Djokovic | 7 | 0',
  );
});

test('names the day of a snapshot from an earlier day', () => {
  const content = createWidget({updatedAt: '2027-01-26T20:00:00Z'});

  expect(renderWidget(content).text).toContain('as of Yesterday 21:00');
});

test('shows the start time of a scheduled match', () => {
  const match = createWidgetMatch({
    startTime: '2027-01-28T08:30:00Z',
    startTimeType: 'not_before',
  });

  expect(renderWidget(createWidget({match})).text).toContain(
    'Tomorrow, not before 09:30',
  );
});

test('links each row to its item', () => {
  const {links} = renderWidget(createWidget());

  expect(links.map(link => link.clickActionData.uri)).toEqual([
    'changeover://match/match-1',
    'changeover://article/article-1',
    'changeover://article/article-2',
  ]);
});

test('labels the match row for screen readers', () => {
  expect(renderWidget(createWidget()).links[0].accessibilityLabel).toBe(
    'LIVE, Australian Open · SF, J. Sinner 6 4, N. Djokovic 7 0, as of 10:38',
  );
});

test('shows sources only if the height allows', () => {
  expect(renderWidget(createWidget()).text).not.toContain('Court Report');
  expect(renderWidget(createWidget(), 220).text).toContain('Court Report');
});

test('shows the headlines under a header when there is no match', () => {
  expect(renderWidget(createWidget({match: null})).text).toContain(
    'TOP STORIES | as of 10:38 | Świątek saves',
  );
});

test.each([
  ['no snapshot', null],
  ['no rows', createWidget({match: null, headlines: []})],
])('shows the empty state with %s', (_name, content) => {
  expect(renderWidget(content).text).toContain('Open Changeover');
});
