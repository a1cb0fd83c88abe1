export const onboarding = {
  step: 'Step %{number} of 2',
  topics: {
    title: 'Who do you follow?',
    message: 'Their news and matches come first.',
    searchPlaceholder: 'Search players, tournaments',
    showMore: 'Show more',
    showFewer: 'Show fewer',
    selectionRequired: 'Pick at least one',
    continue: 'Continue with %{topicCount}',
  },
  notifications: {
    title: 'Never miss a match',
    message: 'Only what matters, 10 a day at most.',
    examples: {
      label: 'Example',
      defaultPlayer: 'Sinner',
      defaultOpponent: 'Alcaraz',
      start: '%{player} v %{opponent} has started',
      result: '%{player} beat %{opponent}',
      round: 'Australian Open · Semifinal',
    },
    benefits: {
      matchStart: 'When your players walk on court',
      matchResult: 'Their results, as they happen',
      prominent: 'Grand Slam semifinals and finals',
    },
    allow: 'Allow notifications',
    skip: 'Not now',
  },
};
