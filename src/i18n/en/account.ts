export const account = {
  media: {
    pickFailed: 'We couldn’t open that photo. Try another one.',
    uploading: 'Uploading photo',
  },
};
