import {isRequestError} from 'data/api/errors';
import type {Comment, Post} from 'data/api/generated/client';

/** The edit window can end while the item is on screen, so `editableUntil` is compared with `now`. */
export function isEditable(
  {editableUntil}: Post | Comment,
  now: number,
): boolean {
  return editableUntil !== null && now < Date.parse(editableUntil);
}

/** True when the server refused a write because the member has not accepted the community rules. */
export function isRulesError(error: unknown): boolean {
  return isRequestError(error) && error.field === 'rulesAccepted';
}
