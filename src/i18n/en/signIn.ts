export const signIn = {
  title: 'Sign in',
  signedOut: 'You’re signed out',
  offline: 'connect to sign in',
  email: {
    welcome: {
      title: 'What’s your email?',
      message:
        'New here or coming back, we’ll send you a code. No password needed.',
    },
    expired: {
      title: 'Please sign in again',
      message: 'Your session has ended. Your drafts and follows are safe.',
    },
    label: 'Email',
    placeholder: 'you@example.com',
    invalid: 'Enter a valid email address.',
    submit: 'Send code',
    privacyNote: 'Other fans never see your email.',
  },
  benefits: {
    community: {
      title: 'Have your say',
      detail: 'Post stories, vote in polls and comment',
    },
    reputation: {
      title: 'Make your name',
      detail: 'Earn reputation and badges',
    },
    sync: {
      title: 'Keep your follows',
      detail: 'The same players on every phone',
    },
  },
  code: {
    title: 'Check your email',
    message: 'We sent a six-digit code to',
    label: 'Six-digit code',
    incomplete: 'Enter all six digits.',
    expired: 'That code has expired. Ask for a new one.',
    help: {
      title: 'Can’t find it?',
      detail: 'It can take a minute to arrive. Look in your spam folder too.',
    },
    resend: 'Send a new code',
    resendCountdown: 'New code in %{time}',
    resent: 'A new code is on its way',
    changeEmail: 'Change email',
    submit: 'Verify code',
  },
  name: {
    title: 'What should we call you?',
    message: 'Other fans see this name on your posts and comments.',
    previewDetail: 'How you’ll appear',
    skip: 'Skip',
    submit: 'Continue',
  },
};
