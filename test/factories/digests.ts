import type {Digest} from 'data/api/generated/client';

/** An empty digest of the 15 hours before the tests' start time. */
export function createDigest(overrides: Partial<Digest> = {}): Digest {
  return {
    since: '2027-01-26T21:00:00Z',
    generatedAt: '2027-01-27T12:00:00Z',
    results: [],
    articles: [],
    videos: [],
    upcomingMatches: [],
    ...overrides,
  };
}
