import {act} from '@testing-library/react-native';
import {Profiler} from 'react';
import type {Match} from 'data/api/generated/client';
import {createMatch} from 'test/factories/matches';
import {advanceTime, renderScene} from 'test/renderScene';
import {sendMatchUpdate} from 'test/sendMatchUpdate';
import {MatchRow} from './MatchRow';
import {useLiveMatches} from './useLiveMatches';

async function renderList(matches: Match[]) {
  const refetch = jest.fn();
  const renderedIds: string[] = [];

  function MatchList() {
    useLiveMatches(matches, refetch);
    return matches.map(match => (
      <Profiler
        key={match.id}
        id={match.id}
        onRender={id => renderedIds.push(id)}>
        <MatchRow match={match} />
      </Profiler>
    ));
  }

  const {dependencies} = await renderScene(MatchList);
  refetch.mockClear();
  renderedIds.length = 0;
  return {dependencies, refetch, renderedIds};
}

test('a score event renders one of 60 rows again, once', async () => {
  const matches = Array.from({length: 60}, () => createMatch());
  const match = matches[30]!;
  const {dependencies, renderedIds} = await renderList(matches);

  await sendMatchUpdate(dependencies, {
    ...match,
    version: 2,
    gamePoints: {a: '40', b: '15'},
  });

  expect(renderedIds).toEqual([match.id]);
});

test('a point causes no refetch, in a listed match or any other', async () => {
  const match = createMatch();
  const {dependencies, refetch} = await renderList([match]);

  await sendMatchUpdate(dependencies, {...match, version: 2});
  await sendMatchUpdate(dependencies, createMatch());
  await advanceTime(3000);

  expect(refetch).not.toHaveBeenCalled();
});

test('several status changes share one refetch', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.9);
  const matches = [createMatch(), createMatch(), createMatch()];
  const {dependencies, refetch} = await renderList(matches);

  for (const match of matches) {
    await sendMatchUpdate(dependencies, {
      ...match,
      version: 2,
      status: 'suspended',
    });
  }
  await advanceTime(3000);

  expect(refetch).toHaveBeenCalledTimes(1);
});

test.each([
  ['match.deleted', 1],
  ['post.comment', 0],
])('%s causes %d refetches', async (event, expectedCount) => {
  const match = createMatch({status: 'scheduled'});
  const {dependencies, refetch} = await renderList([match]);
  const room = `scores:${match.tournamentId}`;

  act(() => dependencies.socket.sendEvent(room, event, {id: match.id}));
  await advanceTime(3000);

  expect(refetch).toHaveBeenCalledTimes(expectedCount);
});
