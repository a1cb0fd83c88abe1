import type {UnknownAction} from '@reduxjs/toolkit';
import {act, screen} from '@testing-library/react-native';
import type {Match} from 'data/api/generated/client';
import {reportClockOffset} from 'data/api/responseActions';
import {receiveMatches} from 'data/redux/matches/slice';
import {setSpoilerFree} from 'data/redux/settings/slice';
import {
  createFinishedMatch,
  createMatch,
  createScheduledMatch,
} from 'test/factories/matches';
import {advanceTime, renderScene} from 'test/renderScene';
import {MatchRow} from '.';

const PAIRING = 'Jannik Sinner versus Novak Djokovic';
const CONTEXT = 'Australian Open Semifinal';

function renderRow(match: Match, ...actions: UnknownAction[]) {
  return renderScene(() => <MatchRow match={match} />, {actions});
}

test.each([
  [
    () =>
      createMatch({
        pointLabel: {type: 'break_point', side: 'b', isBreakPoint: true},
      }),
    `${PAIRING}, 6–3, 2–1, game 30–15, Sinner serving, Break point for Djokovic, Live`,
  ],
  [
    () =>
      createMatch({
        status: 'suspended',
        statusNote: 'Rain',
        gamePoints: null,
        server: 'none',
      }),
    `${PAIRING}, 6–3, 2–1, Suspended, Rain`,
  ],
  [createScheduledMatch, `${PAIRING}, Today 19:30`],
  [
    createFinishedMatch,
    'Jannik Sinner beat Novak Djokovic, 6–3, 7–6 (5), Finished',
  ],
  [
    () => createFinishedMatch({status: 'retired', winner: 'b'}),
    'Novak Djokovic beat Jannik Sinner, 3–6, 6–7 (5), Retired',
  ],
  [
    () => createFinishedMatch({status: 'walkover', sets: []}),
    'Jannik Sinner beat Novak Djokovic, Walkover',
  ],
])('reads as one sentence: %#', async (buildMatch, expected) => {
  await renderRow(buildMatch());

  expect(screen.getByRole('button')).toHaveAccessibleName(
    `${expected}, ${CONTEXT}`,
  );
});

test('opens Match detail', async () => {
  const match = createMatch();
  const {user, navigation} = await renderRow(match);

  await user.press(screen.getByRole('button'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'MatchDetail',
    params: {matchId: match.id},
  });
});

test('highlights only the value that changed', async () => {
  const match = createMatch();
  const {store} = await renderRow(match);

  act(() => {
    store.dispatch(
      receiveMatches([{...match, version: 2, gamePoints: {a: '40', b: '15'}}]),
    );
  });

  expect(screen.getAllByTestId('score-highlight')).toHaveLength(1);
});

describe('Delayed', () => {
  test('appears by itself after 2 minutes', async () => {
    await renderRow(createMatch());

    await advanceTime(119_000);
    expect(screen.queryByText('Delayed')).toBeNull();
    await advanceTime(2000);

    expect(screen.getByText('Delayed')).toBeOnTheScreen();
    expect(screen.getByText(/Updated 2 min ago/)).toBeOnTheScreen();
  });

  test('ignores a phone clock that is an hour fast', async () => {
    await renderRow(
      createMatch({updatedAt: '2027-01-27T11:00:00Z'}),
      reportClockOffset(-3_600_000),
    );

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('does not apply to a suspended match', async () => {
    await renderRow(
      createMatch({status: 'suspended', updatedAt: '2027-01-27T11:00:00Z'}),
    );

    expect(screen.getByText('Suspended')).toBeOnTheScreen();
  });
});

describe('spoiler-free mode', () => {
  test('masks a retirement in the text and the label', async () => {
    const match = createFinishedMatch({
      status: 'retired',
      statusNote: 'Injury',
    });
    await renderRow(match, setSpoilerFree(true));

    const row = screen.getByRole('button');
    expect(row).not.toHaveTextContent(/\d|Retired|Injury/);
    expect(row).toHaveAccessibleName(
      `${PAIRING}, Finished, ${CONTEXT}, score hidden, tap to reveal`,
    );
  });

  test('masks the points and point label of a live match', async () => {
    const pointLabel = {
      type: 'match_point',
      side: 'a',
      isBreakPoint: false,
    } as const;
    await renderRow(createMatch({pointLabel}), setSpoilerFree(true));

    const row = screen.getByRole('button');
    expect(row).not.toHaveTextContent(/\d|point/);
    expect(row).not.toHaveAccessibleName(/\d|point/);
  });

  test('leaves a scheduled match unmasked', async () => {
    await renderRow(createScheduledMatch(), setSpoilerFree(true));

    expect(screen.queryByText('Reveal')).toBeNull();
  });
});
