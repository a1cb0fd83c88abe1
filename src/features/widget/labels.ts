import type {WidgetMatch} from 'data/api/generated/client';
import {translate} from 'i18n';
import {formatRecentTime, type TimeFormat} from 'utils/dates';

/** "as of 09:38", or "as of Yesterday 09:38" for a snapshot from another day. */
export function formatUpdatedAt(
  updatedAt: string,
  now: number,
  format: TimeFormat,
): string {
  return translate('widget.updatedAt', {
    time: formatRecentTime(updatedAt, now, format),
  });
}

/** The text for TalkBack, which cannot read the widget's image. */
export function describeWidgetMatch(
  match: WidgetMatch,
  startLabel: string | null,
): string {
  const sides = match.sides.map(side =>
    [side.name, ...side.sets.map(set => set.games)].join(' '),
  );
  return [match.statusLabel, match.caption, ...sides, startLabel]
    .filter(Boolean)
    .join(', ');
}
