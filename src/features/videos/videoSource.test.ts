import {resolveVideoSource} from './videoSource';

test.each([
  'https://cdn.example.com/clip.mp4',
  'https://cdn.example.com/live/master.m3u8?token=1',
  'https://notyoutube.com/youtube.com/clip.mp4',
])('%s is a media source', url => {
  expect(resolveVideoSource(url)).toEqual({type: 'media', url});
});

test('a YouTube watch URL becomes an inline embed', () => {
  expect(
    resolveVideoSource('https://www.youtube.com/watch?v=abcDEF123_-'),
  ).toEqual({
    type: 'embed',
    html: expect.stringMatching(/\/embed\/abcDEF123_-\?.*playsinline=1/),
  });
});

test.each([
  null,
  'file:///clip.mp4',
  'https://www.youtube.com/@channel',
  'https://www.youtube.com/watch?v=short',
  'https://www.youtube.com/watch?v=abcDEF123_-"><b>',
  'https://www.youtube.com/watch?v="><b>abcdef',
])('%s has no source', url => {
  expect(resolveVideoSource(url)).toBeNull();
});
