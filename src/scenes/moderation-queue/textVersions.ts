import type {ModerationItem, TextSnapshot} from 'data/api/generated/client';

export const BODY_PREVIEW_LENGTH = 280;

export interface TextVersion {
  text: TextSnapshot;
  /** Absent when the item has only one version. */
  label?: 'reported' | 'current';
}

function serializeText({title, body, pollOptions}: TextSnapshot): string {
  return JSON.stringify([title, body, pollOptions]);
}

/** Each reported version, then the current one if it differs from all of them. */
export function listTextVersions({
  targetType,
  reportedTexts,
  currentText,
}: ModerationItem): TextVersion[] {
  const versions = reportedTexts.map((text): TextVersion => ({
    text,
    label: 'reported',
  }));
  if (!reportedTexts.map(serializeText).includes(serializeText(currentText))) {
    versions.push({text: currentText, label: 'current'});
  }
  if (versions.length > 1) {
    return versions;
  }
  // A profile's only text is its name, which the author row already shows.
  return targetType === 'profile' ? [] : [{text: currentText}];
}

/** Cuts by code points, so that no surrogate pair is split. */
export function truncateBody(body: string): string {
  const characters = Array.from(body);
  return characters.length > BODY_PREVIEW_LENGTH
    ? `${characters.slice(0, BODY_PREVIEW_LENGTH).join('').trimEnd()}…`
    : body;
}
