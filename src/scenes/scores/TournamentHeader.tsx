import {View} from 'react-native';
import {artwork} from 'assets';
import {Icon} from 'components/Icon';
import {Picture} from 'components/Picture';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {TournamentMatches} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useAppSelector} from 'data/redux/hooks';
import {selectTimeZone} from 'data/redux/settings/localeSelectors';
import {
  formatCalendarDay,
  formatCategory,
  formatSurface,
} from 'features/matches/labels';
import {isInPlay} from 'features/matches/matchRules';
import {translate} from 'i18n';
import {joinDetails} from 'utils/text';
import type {TournamentItem} from './buildScoreItems';
import {styles} from './styles';

interface TournamentHeaderProps {
  item: TournamentItem;
  onExpandedChange: (tournamentId: string, isExpanded: boolean) => void;
}

/** The live count of a collapsed tournament, or else its match count or first day. */
function CollapsedSummary({tournament}: {tournament: TournamentMatches}) {
  const {matches, startDate} = tournament;
  const timeZone = useAppSelector(selectTimeZone);
  const now = useServerTime();
  const liveCount = matches.filter(isInPlay).length;

  return liveCount > 0 ? (
    <Text variant="captionBold" color="primaryText" isCompact>
      {translate('scores.tournament.liveCount', {count: liveCount})}
    </Text>
  ) : (
    <Text variant="captionBold" color="mutedText" isCompact>
      {matches.length > 0
        ? translate('scores.tournament.matchCount', {count: matches.length})
        : formatCalendarDay(startDate, now, timeZone)}
    </Text>
  );
}

export function TournamentHeader({
  item,
  onExpandedChange,
}: TournamentHeaderProps) {
  const {tournament, isExpanded} = item;
  return (
    <View
      style={[
        styles.cardSection,
        styles.cardTop,
        !isExpanded && styles.cardBottom,
      ]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(tournament.id, !isExpanded)}
        style={styles.header}>
        <Picture
          artwork={artwork[tournament.surface].overhead}
          style={styles.thumbnail}
        />
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={2}>
            {tournament.name}
          </Text>
          <Text variant="caption" color="mutedText" numberOfLines={2}>
            {joinDetails([
              formatCategory(tournament.category),
              formatSurface(tournament.surface),
              tournament.city,
            ])}
          </Text>
        </View>
        <View style={styles.summary}>
          {!isExpanded && <CollapsedSummary tournament={tournament} />}
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={22}
            color="mutedText"
          />
        </View>
      </Touchable>
    </View>
  );
}
