import type {Comment, Post} from 'data/api/generated/client';

/** The edit window can end while the item is on screen, so `editableUntil` is compared with `now`. */
export function isEditable(
  {editableUntil}: Post | Comment,
  now: number,
): boolean {
  return editableUntil !== null && now < Date.parse(editableUntil);
}
