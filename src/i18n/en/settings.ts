export const settings = {
  title: 'Settings',
  offline: 'your changes are kept',
  sections: {
    notifications: 'Notifications',
    scores: 'Scores',
    ads: 'Ads',
    help: 'Help',
    privacy: 'Data and privacy',
  },
  notifications: {
    prominent: {
      label: 'Prominent events',
      description: 'Grand Slam semifinals and finals',
    },
    matchStart: {
      label: 'Match start',
      description: 'When a player you follow walks on',
    },
    matchResult: {
      label: 'Match result',
      description: 'When a player you follow finishes',
    },
    unavailable: {
      title: 'Alerts can’t reach this phone',
      message:
        'They need Google Play services, or a UnifiedPush app such as ntfy.',
    },
    denied: {
      title: 'Notifications are off',
      message: 'Allow them on this phone to get match alerts.',
      action: 'Open system settings',
    },
  },
  location: {
    label: 'Use my location',
    description:
      'For local times and tournaments. Your position stays on this phone.',
    current: 'Showing %{city} time. Your position stays on this phone.',
    denied: 'Location is off for Changeover. We’ll use this phone’s time zone.',
    unavailable: 'We couldn’t find you. We’ll use this phone’s time zone.',
  },
  ads: {
    removeDescription: 'Pay once, and they’re gone for good',
    supporter: 'You’re a supporter',
    supporterDescription: 'No ads for you. Thank you!',
    restore: 'Restore purchase',
  },
  cache: {
    label: 'Clear cache',
    description: 'Frees the space that offline reading uses',
    title: 'Clear the cache?',
    message:
      'Stories, scores and pictures kept for offline reading will be removed. Your follows, drafts and saved stories stay.',
    confirm: 'Clear',
    cleared: 'Cache cleared',
    failed: 'We couldn’t clear everything. Please try again.',
  },
  deleteAccount: 'Delete my account and data',
  version: 'Version %{version}',
  credits: {
    title: 'Credits',
    content: {
      title: 'Stories and videos',
      detail: 'They belong to their publishers',
    },
    font: {
      title: 'Nunito',
      detail: 'The Nunito Project Authors, SIL Open Font License 1.1',
    },
    icons: {
      title: 'Material Design Icons',
      detail: 'Pictogrammers, Apache License 2.0',
    },
    flags: {
      title: 'Country flag icons',
      detail: 'catamphetamine, MIT License',
    },
    timeZones: {
      title: 'Time zone boundaries',
      detail: '© OpenStreetMap contributors, Open Database License',
    },
  },
  feedback: {
    title: 'Send feedback',
    description: 'Report a problem or suggest an idea',
    offline: 'your draft is safe',
    heading: 'How can we do better?',
    intro: 'A bug, a missing source or a bright idea: we want to hear it.',
    message: 'Your message',
    placeholder: 'Tell us what’s on your mind',
    addScreenshot: 'Add a screenshot',
    screenshot: 'Screenshot',
    optional: 'Optional',
    screenshotNote: 'Only our team can see it.',
    removeScreenshot: 'Remove screenshot',
    readerNote: 'Sent with your app version, %{version}.',
    memberNote: 'Sent as %{name}, with your app version, %{version}.',
    submit: 'Send',
    sent: {
      title: 'Thank you!',
      message: 'Your feedback has reached the team.',
      action: 'Back to Settings',
    },
  },
};
