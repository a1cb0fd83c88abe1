import {artwork, type ImageAsset} from 'assets';
import type {Surface} from 'data/api/generated/client';
import {selectByHash} from './hash';

const SURFACES = ['hard', 'clay', 'grass', 'indoor'] as const;
const SUBJECTS = ['ball', 'overhead', 'racket', 'stadium'] as const;

/** Returns a stable illustration for the record `id`, on `surface` when that is known. */
export function selectArtwork(
  id: string,
  surface?: Surface | null,
): ImageAsset {
  const subjects = artwork[surface ?? selectByHash(`${id}:surface`, SURFACES)];
  return subjects[selectByHash(id, SUBJECTS)];
}
