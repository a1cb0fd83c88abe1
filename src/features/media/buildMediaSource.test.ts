import {buildMediaSource} from './buildMediaSource';

const API_BASE_URL = 'https://api.example.com';

test.each([
  'https://api.example.com/media/a-1.jpg',
  'https://other.example.com/media/a-1.jpg',
])('%s loads from the API with the bearer header', url => {
  expect(buildMediaSource(url, API_BASE_URL, 'token')).toEqual({
    uri: 'https://api.example.com/media/a-1.jpg',
    headers: {Authorization: 'Bearer token'},
  });
});

test.each([
  ['https://other.example.com/photo.jpg', 'token'],
  ['file:///picked-images/a-1.jpg', 'token'],
  ['https://api.example.com/media/a-1.jpg', null],
])('%s with token=%s loads without a header', (url, token) => {
  expect(buildMediaSource(url, API_BASE_URL, token)).toEqual({uri: url});
});
