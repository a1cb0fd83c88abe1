import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import type {EmptyStateProps} from 'components/EmptyState';
import type {ScoreboardView} from 'data/api/generated/client';
import {useAppSelector} from 'data/redux/hooks';
import {selectFollowedTopicIds} from 'data/redux/preferences/slice';
import {useRefresh} from 'features/query-state/useRefresh';
import {useTabReselect} from 'features/tabs/useTabReselect';
import {translate} from 'i18n';
import {joinDetails} from 'utils/text';
import {
  buildScoreItems,
  type ScoreFilter,
  type ScoreItem,
} from './buildScoreItems';
import {useScoreboard} from './useScoreboard';

const VIEWS: ScoreboardView[] = ['live', 'today', 'upcoming', 'results'];
/** Where the empty state of each view leads. */
const NEXT_VIEWS: Record<ScoreboardView, ScoreboardView> = {
  live: 'upcoming',
  today: 'upcoming',
  upcoming: 'results',
  results: 'live',
};

export function useScoresViewModel() {
  const navigation = useNavigation();
  const followedTopicIds = useAppSelector(selectFollowedTopicIds);
  const [view, setView] = useState<ScoreboardView>('live');
  const [filter, setFilter] = useState<ScoreFilter>('all');
  const [expansionOverrides, setExpansionOverrides] = useState({});
  const {query, scoreboard, liveCount, cachedAt} = useScoreboard(view);
  const refresh = useRefresh(query.refetch);
  const listRef = useTabReselect<ScoreItem>(refresh.onRefresh);

  const items = useMemo(
    () =>
      scoreboard &&
      buildScoreItems(scoreboard.tournaments, {
        filter,
        followedTopicIds,
        expansionOverrides,
      }),
    [expansionOverrides, filter, followedTopicIds, scoreboard],
  );

  const setExpanded = useCallback(
    (tournamentId: string, isExpanded: boolean) => {
      setExpansionOverrides(overrides => ({
        ...overrides,
        [tournamentId]: isExpanded,
      }));
    },
    [],
  );

  const emptyCause =
    filter !== 'all' && scoreboard?.tournaments.length ? filter : view;

  function leaveEmptyState() {
    if (emptyCause === view) {
      setView(NEXT_VIEWS[view]);
    } else if (emptyCause === 'following') {
      navigation.navigate('Tabs', {
        screen: 'Topics',
        params: {section: 'discover'},
      });
    } else {
      setFilter('all');
    }
  }

  const emptyState: EmptyStateProps = {
    icon: emptyCause === 'following' ? 'star-outline' : 'tennis',
    title: translate(`scores.empty.${emptyCause}.title`),
    message: translate(`scores.empty.${emptyCause}.message`),
    action: {
      label: translate(`scores.empty.${emptyCause}.action`),
      onPress: leaveEmptyState,
    },
  };

  const viewOptions = VIEWS.map(value => ({
    value,
    label: joinDetails([
      translate(`scores.views.${value}`),
      value === 'live' && liveCount > 0 && String(liveCount),
    ]),
  }));

  return {
    view,
    viewOptions,
    setView,
    filter,
    setFilter,
    items,
    setExpanded,
    emptyState,
    query,
    refresh,
    listRef,
    cachedAt,
  };
}
