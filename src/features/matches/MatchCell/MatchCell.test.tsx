import {screen} from '@testing-library/react-native';
import {setSpoilerFree} from 'data/redux/settings/slice';
import {createScheduledMatch} from 'test/factories/matches';
import {renderScene} from 'test/renderScene';
import {MatchCell} from '.';

test('masks the players of a later round until it is tapped', async () => {
  const match = createScheduledMatch();
  const {user} = await renderScene(
    () => <MatchCell match={match} isLaterRound />,
    {
      actions: [setSpoilerFree(true)],
    },
  );
  expect(screen.queryByText('Sinner')).toBeNull();

  await user.press(
    screen.getByLabelText('Semifinal: players hidden, tap to reveal'),
  );

  expect(screen.getByText('Sinner')).toBeOnTheScreen();
});
