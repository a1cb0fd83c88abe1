export const onboarding = {
  step: 'Step %{number} of 2',
  topics: {
    title: 'Who do you follow?',
    message: 'Their news and matches come first.',
    searchPlaceholder: 'Search players and tournaments',
    showMore: 'Show more',
    showFewer: 'Show fewer',
    fallbackTitle: 'Or start with a tour',
    selectionRequired: 'Pick at least one',
    continue: 'Continue with %{topicCount}',
  },
  notifications: {
    title: 'Never miss a match',
    message: 'We’ll tell you when it matters.',
    examples: {
      label: 'Example notifications',
      players: {first: 'Sinner', second: 'Alcaraz'},
      start: {
        title: '%{player} v %{opponent} has started',
        body: 'Australian Open · Semifinal',
        age: '2h',
      },
      result: {
        title: '%{player} beat %{opponent}',
        body: 'Australian Open · Semifinal',
        age: 'now',
      },
    },
    benefits: {
      matchStart: 'When your players walk on court',
      matchResult: 'Their results, as they happen',
      prominent: 'Grand Slam semifinals and finals',
    },
    footnote: 'Never more than 10 a day. Change this in Settings.',
    allow: 'Allow notifications',
    skip: 'Not now',
  },
};
