import type {Widget, WidgetMatch} from 'data/api/generated/client';

export function createWidgetMatch(
  overrides: Partial<WidgetMatch> = {},
): WidgetMatch {
  return {
    id: 'match-1',
    deepLink: 'changeover://match/match-1',
    statusLabel: 'LIVE',
    isLive: true,
    caption: 'Australian Open · SF',
    startTime: null,
    startTimeType: 'exact',
    sides: [
      {
        name: 'J. Sinner',
        flag: '🇮🇹',
        seed: 2,
        isServing: true,
        sets: [
          {games: 6, tiebreak: 0, isLost: true},
          {games: 4, tiebreak: null, isLost: false},
        ],
      },
      {
        name: 'N. Djokovic',
        flag: '🇷🇸',
        seed: null,
        isServing: false,
        sets: [
          {games: 7, tiebreak: null, isLost: false},
          {games: 0, tiebreak: null, isLost: false},
        ],
      },
    ],
    ...overrides,
  };
}

export function createWidget(overrides: Partial<Widget> = {}): Widget {
  return {
    updatedAt: '2027-01-27T09:38:00Z',
    match: createWidgetMatch(),
    headlines: [
      {
        id: 'article-1',
        deepLink: 'changeover://article/article-1',
        title: 'Świątek saves two match points to reach the Melbourne final',
        sourceName: 'Baseline Daily',
      },
      {
        id: 'article-2',
        deepLink: 'changeover://article/article-2',
        title: 'How Alcaraz rebuilt his serve in six weeks',
        sourceName: 'Court Report',
      },
    ],
    ...overrides,
  };
}
