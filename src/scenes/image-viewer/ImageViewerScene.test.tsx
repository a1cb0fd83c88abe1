import {fireEvent, screen} from '@testing-library/react-native';
import {createPost, createThreadOptions} from 'test/factories/posts';
import {renderScene} from 'test/renderScene';
import {ImageViewerScene} from '.';

function renderViewer(imageCount: number, initialIndex: number) {
  const imageUrls = Array.from(
    {length: imageCount},
    (_, index) => `https://example.com/${index}.jpg`,
  );
  return renderScene(ImageViewerScene, {
    ...createThreadOptions(createPost({imageUrls})),
    params: {postId: 'post-1', initialIndex},
  });
}

test('a swipe to the last photo updates the counter and disables Next', async () => {
  await renderViewer(3, 1);
  await screen.findByText('Photo 2 of 3');
  const pager = screen.getByTestId('image-pager');
  fireEvent(pager, 'layout', {
    nativeEvent: {layout: {width: 390, height: 600}},
  });

  fireEvent.scroll(pager, {nativeEvent: {contentOffset: {x: 780}}});

  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next photo')).toBeDisabled();
});

test('an index past the last photo shows the last', async () => {
  await renderViewer(2, 3);

  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('a post whose photos were removed says so', async () => {
  await renderViewer(0, 0);

  expect(
    await screen.findByText('These photos aren’t available'),
  ).toBeOnTheScreen();
});
