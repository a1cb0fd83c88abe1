export const account = {
  displayName: 'Display name',
  media: {
    pickFailed: 'We couldn’t open that photo. Try another one.',
    uploading: 'Uploading photo',
  },
  pages: {
    privacy: 'Privacy policy',
    rules: 'Community rules',
    contact: 'Contact us',
  },
  export: {
    label: 'Export my data',
    description: 'A file with everything we hold about you',
    failed: 'We couldn’t share the file. Please try again.',
  },
  sync: {
    rejected: 'We couldn’t save your latest follows and blocks.',
    limitReached:
      'Your account is at its limit, so your newest follows or blocks were left out.',
  },
  edit: {
    title: 'Edit profile',
    offline: 'connect to save changes',
    signedOut: 'Sign in to change your name and photo.',
    addPhoto: 'Add photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    emailNote: 'Only you can see your email.',
    submit: 'Save',
    saved: 'Profile updated',
    discard: {
      title: 'Discard your changes?',
      message: 'Your profile will stay as it was.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
  },
  deletion: {
    title: 'Delete account',
    offline: 'connect to delete your account',
    signedOut: 'Sign in to delete your account.',
    consequences: {
      profile: {
        title: 'Your account goes at once',
        detail: 'Your email, name, photo, follows and blocks are erased.',
      },
      reputation: {
        title: 'You lose what you’ve earned',
        detail: 'Your reputation, badges and votes are removed.',
      },
      keptContent: {
        title: 'Your posts and comments stay',
        detail: 'They’re signed “[deleted user]”.',
      },
      erasedContent: {
        title: 'Your posts and comments go too',
        detail: 'Their text and photos are erased.',
      },
    },
    eraseContent: 'Also erase my posts and comments',
    submit: 'Delete my account',
    confirm: {
      title: 'Delete your account?',
      keptContent:
        'Your posts and comments will stay without your name. This can’t be undone.',
      erasedContent:
        'Your posts and comments will be erased too. This can’t be undone.',
      submit: 'Delete for good',
      cancel: 'Keep my account',
    },
    deleted: 'Account deleted',
  },
};
