import moment from 'moment';
import type {Article} from 'data/api/generated/client';
import {translate} from 'i18n';

const SECONDS_PER_HOUR = 3600;

/** "4 sources", or "2 articles" when they share one source. Null for a single article. */
export function formatCoverage({
  articleCount,
  sourceCount,
}: Pick<Article, 'articleCount' | 'sourceCount'>): string | null {
  if (articleCount < 2) {
    return null;
  }
  return sourceCount > 1
    ? translate('news.sourceCount', {count: sourceCount})
    : translate('news.articleCount', {count: articleCount});
}

/** "0:45", "12:05" or "1:02:30". */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / SECONDS_PER_HOUR);
  const time = moment.unix(durationSec).utc();
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
}
