import {artwork, type ImageAsset} from 'assets';
import type {Surface} from 'data/api/generated/client';
import {selectByHash} from './hash';

const SURFACES = ['hard', 'clay', 'grass', 'indoor'] as const;
const SUBJECTS = ['ball', 'overhead', 'racket', 'stadium'] as const;
const NEIGHBOUR_COUNT = 2;

type Subject = (typeof SUBJECTS)[number];

/** Returns a stable illustration for the record `id`, on `surface` when that is known. */
export function selectArtwork(
  id: string,
  surface?: Surface | null,
  subject: Subject = selectByHash(id, SUBJECTS),
): ImageAsset {
  return artwork[surface ?? selectByHash(`${id}:surface`, SURFACES)][subject];
}

/** Each id keeps its own subject, unless one of the `NEIGHBOUR_COUNT` ids before it has that subject. */
export function selectDistinctSubjects(ids: readonly string[]): Subject[] {
  const subjects: Subject[] = [];
  for (const id of ids) {
    const neighbours = subjects.slice(-NEIGHBOUR_COUNT);
    const ownSubject = selectByHash(id, SUBJECTS);
    const unusedSubject = [ownSubject, ...SUBJECTS].find(
      subject => !neighbours.includes(subject),
    );
    subjects.push(unusedSubject ?? ownSubject);
  }
  return subjects;
}

/** Returns an illustration for each item of a list, different from those of its neighbours. */
export function selectListArtwork(
  items: readonly {id: string; surface?: Surface | null}[],
): ImageAsset[] {
  const subjects = selectDistinctSubjects(items.map(item => item.id));
  return items.map((item, index) =>
    selectArtwork(item.id, item.surface, subjects[index]),
  );
}
