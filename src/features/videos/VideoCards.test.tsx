import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Article} from 'data/api/generated/client';
import {setForeground, setOnline} from 'data/redux/device/slice';
import {createVideo} from 'test/factories/articles';
import {pressControl} from 'test/interactions';
import {renderScene} from 'test/renderScene';
import {VideoCards} from './VideoCards';
import {EMBED_ERROR_MESSAGE} from './videoSource';

const FILE_VIDEO = createVideo({title: 'Best rallies', durationSec: 492});
const YOUTUBE_VIDEO = createVideo({
  title: 'Highlights',
  videoUrl: 'https://www.youtube.com/watch?v=abcDEF123_-',
  durationSec: null,
});

function renderCards(items = [FILE_VIDEO, YOUTUBE_VIDEO]) {
  return renderScene(() => <VideoCards items={items} />);
}

async function renderPlayingCard(item: Article) {
  const scene = await renderCards([item]);
  await pressControl(/^Play/);
  return scene;
}

test('shows a duration only when it is known', async () => {
  await renderCards();

  expect(screen.getByText(/^\d+:\d+$/)).toHaveTextContent('8:12');
});

test('a long press on the picture opens the actions sheet', async () => {
  const {user} = await renderCards([FILE_VIDEO]);

  await user.longPress(screen.getByRole('button', {name: /^Play/}));

  expect(await screen.findByText('Block source')).toBeOnTheScreen();
});

test('starting a video stops the previous one', async () => {
  await renderCards();
  await pressControl('Play “Best rallies”');

  await pressControl('Play “Highlights”');

  expect(screen.getByTestId('embedded-player')).toBeOnTheScreen();
  expect(screen.queryByTestId('media-player')).toBeNull();
});

test('leaving the scene stops the video', async () => {
  const {navigation} = await renderPlayingCard(FILE_VIDEO);

  act(() => navigation.navigate('Search'));

  expect(
    screen.queryByTestId('media-player', {includeHiddenElements: true}),
  ).toBeNull();
});

describe('a media URL', () => {
  test('plays in the native player', async () => {
    await renderPlayingCard(FILE_VIDEO);

    expect(screen.getByTestId('media-player').props).toMatchObject({
      url: FILE_VIDEO.videoUrl,
      isPaused: false,
    });
  });

  test('shows a spinner until it has buffered', async () => {
    await renderPlayingCard(FILE_VIDEO);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    fireEvent(screen.getByTestId('media-player'), 'bufferingChange', false);

    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test('stays paused after the app returns from the background', async () => {
    const {store} = await renderPlayingCard(FILE_VIDEO);

    await act(async () => store.dispatch(setForeground(false)));
    await act(async () => store.dispatch(setForeground(true)));

    expect(screen.getByTestId('media-player')).toHaveProp('isPaused', true);
  });

  test('offers the original page after a playback error', async () => {
    const {navigation} = await renderPlayingCard(FILE_VIDEO);
    fireEvent(screen.getByTestId('media-player'), 'error');

    await pressControl('Open original');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Browser',
      params: {url: FILE_VIDEO.url},
    });
  });

  test('plays again on Retry', async () => {
    await renderPlayingCard(FILE_VIDEO);
    fireEvent(screen.getByTestId('media-player'), 'error');

    await pressControl('Retry');

    expect(screen.getByTestId('media-player')).toBeOnTheScreen();
  });

  test('names the connection as the cause of an error while offline', async () => {
    const {store} = await renderPlayingCard(FILE_VIDEO);
    await act(async () => store.dispatch(setOnline(false)));

    fireEvent(screen.getByTestId('media-player'), 'error');

    expect(screen.getByText('Videos need a connection')).toBeOnTheScreen();
  });
});

describe('a YouTube URL', () => {
  test('plays in the embedded player, and not the native one', async () => {
    await renderPlayingCard(YOUTUBE_VIDEO);

    expect(screen.getByTestId('embedded-player').props.html).toContain(
      'https://www.youtube.com/embed/abcDEF123_-',
    );
    expect(screen.queryByTestId('media-player')).toBeNull();
  });

  test('has the lowercase application id as its HTTPS base URL', async () => {
    await renderPlayingCard(YOUTUBE_VIDEO);

    expect(screen.getByTestId('embedded-player')).toHaveProp(
      'baseUrl',
      'https://com.example.changeover',
    );
  });

  test('stops in the background', async () => {
    const {store} = await renderPlayingCard(YOUTUBE_VIDEO);

    await act(async () => store.dispatch(setForeground(false)));

    expect(screen.queryByTestId('embedded-player')).toBeNull();
  });

  test('shows the playback error when the page reports one', async () => {
    await renderPlayingCard(YOUTUBE_VIDEO);

    fireEvent(
      screen.getByTestId('embedded-player'),
      'message',
      EMBED_ERROR_MESSAGE,
    );

    expect(screen.getByText('This video won’t play here')).toBeOnTheScreen();
  });

  test('offers only the original page when its video id is invalid', async () => {
    await renderPlayingCard(
      createVideo({videoUrl: 'https://www.youtube.com/watch?v=<b>'}),
    );

    expect(screen.getByText('Open original')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });
});
