import type {
  Match,
  MatchDetail,
  MatchSide,
  Scoreboard,
  TournamentMatches,
  TournamentSummary,
} from 'data/api/generated/client';

const AUSTRALIAN_OPEN: TournamentSummary = {
  id: 'tournament-1',
  topicId: 'australian-open',
  name: 'Australian Open',
  surface: 'hard',
  category: 'grand_slam',
};

let matchCount = 0;

/** `names` holds one full name, or two separated by " / ". */
function createSide(names: string): MatchSide {
  return {
    seed: null,
    players: names.split(' / ').map(name => ({
      topicId: name.toLowerCase().replaceAll(' ', '-'),
      name,
      shortName: name.slice(name.indexOf(' ') + 1),
      country: 'IT',
    })),
  };
}

/** A live match at 6–3, 2–1, 30–15. Its sides and topics follow `playerA` and `playerB`. */
export function createMatch(overrides: Partial<Match> = {}): Match {
  const {
    playerA = 'Jannik Sinner',
    playerB = 'Novak Djokovic',
    sideA = createSide(playerA),
    sideB = createSide(playerB),
    tournament = AUSTRALIAN_OPEN,
  } = overrides;
  return {
    id: `match-${++matchCount}`,
    tournamentId: tournament.id,
    tournament,
    topicIds: [...sideA.players, ...sideB.players, tournament].map(
      ({topicId}) => topicId,
    ),
    eventType: 'mens_singles',
    round: 'SF',
    drawIndex: null,
    bestOf: 3,
    scoringFormat: 'standard',
    court: null,
    playerA,
    playerB,
    sideA,
    sideB,
    status: 'live',
    statusNote: null,
    sets: [
      {a: 6, b: 3, tiebreak: null},
      {a: 2, b: 1, tiebreak: null},
    ],
    setWinners: ['a', 'none'],
    gamePoints: {a: '30', b: '15'},
    pointLabel: null,
    server: 'a',
    winner: 'none',
    startTime: '2027-01-27T10:30:00Z',
    startTimeType: 'exact',
    finishedAt: null,
    updatedAt: new Date().toISOString(),
    version: 1,
    ...overrides,
  };
}

export function createScheduledMatch(overrides: Partial<Match> = {}): Match {
  return createMatch({
    status: 'scheduled',
    sets: [],
    setWinners: [],
    gamePoints: null,
    server: 'none',
    startTime: '2027-01-27T19:30:00Z',
    ...overrides,
  });
}

/** Side A won 6–3, 7–6 (5). */
export function createFinishedMatch(overrides: Partial<Match> = {}): Match {
  return createMatch({
    status: 'finished',
    sets: [
      {a: 6, b: 3, tiebreak: null},
      {a: 7, b: 6, tiebreak: 5},
    ],
    setWinners: ['a', 'a'],
    gamePoints: null,
    server: 'none',
    winner: 'a',
    finishedAt: '2027-01-27T11:55:00Z',
    ...overrides,
  });
}

export function createTournament(
  overrides: Partial<TournamentMatches> = {},
): TournamentMatches {
  return {
    ...AUSTRALIAN_OPEN,
    tour: 'mixed',
    city: 'Melbourne',
    country: 'AU',
    startDate: '2027-01-17',
    endDate: '2027-01-31',
    status: 'live',
    matches: [],
    ...overrides,
  };
}

export function createScoreboard(tournaments: TournamentMatches[]): Scoreboard {
  return {
    tournaments,
    liveCount: tournaments
      .flatMap(tournament => tournament.matches)
      .filter(match => match.status === 'live').length,
    activeTournamentIds: tournaments.map(tournament => tournament.id),
  };
}

export function createMatchDetail(
  overrides: Partial<MatchDetail> = {},
): MatchDetail {
  return {
    match: createMatch(),
    headToHead: null,
    recentResultsA: [],
    recentResultsB: [],
    relatedArticles: [],
    ...overrides,
  };
}
