import type {Digest} from 'data/api/generated/client';

const SECTIONS = ['results', 'articles', 'videos', 'upcomingMatches'] as const;

export type DigestSectionName = (typeof SECTIONS)[number];

/** The sections that have content, in reading order. */
export function listSections(digest: Digest): DigestSectionName[] {
  return SECTIONS.filter(section => digest[section].length > 0);
}
