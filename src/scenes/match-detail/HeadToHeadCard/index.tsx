import moment from 'moment';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {HeadToHead, Match, MatchDetail} from 'data/api/generated/client';
import {translate} from 'i18n';
import {styles as sceneStyles} from '../styles';
import {RecentResults} from './RecentResults';
import {styles} from './styles';

function WinCounts({
  match,
  headToHead,
}: {
  match: Match;
  headToHead: HeadToHead;
}) {
  const {winCountA, winCountB} = headToHead;
  return (
    <View
      accessible
      role="img"
      aria-label={translate('scores.detail.headToHeadLabel', {
        first: match.playerA,
        firstCount: winCountA,
        second: match.playerB,
        secondCount: winCountB,
      })}
      style={styles.row}>
      <Text variant="headline">{winCountA}</Text>
      <View style={styles.bar}>
        {winCountA > 0 && <View style={[styles.segmentA, {flex: winCountA}]} />}
        {winCountB > 0 && <View style={[styles.segmentB, {flex: winCountB}]} />}
      </View>
      <Text variant="headline">{winCountB}</Text>
    </View>
  );
}

/** Earlier meetings and each side's last five results. It is absent when there are neither. */
export function HeadToHeadCard({detail}: {detail: MatchDetail}) {
  const {match, headToHead, recentResultsA, recentResultsB} = detail;
  if (!headToHead && recentResultsA.length + recentResultsB.length === 0) {
    return null;
  }
  return (
    <Card style={[sceneStyles.card, styles.card]}>
      <View style={sceneStyles.cardHeader}>
        <Text
          role="heading"
          variant="overline"
          color="mutedText"
          style={sceneStyles.cardTitle}>
          {translate(
            headToHead
              ? 'scores.detail.headToHead'
              : 'scores.detail.recentForm',
          )}
        </Text>
        {headToHead && (
          <Text variant="caption" color="mutedText">
            {translate('scores.detail.since', {
              date: moment(headToHead.since).format(
                translate('common.dateFormats.dateWithYear'),
              ),
            })}
          </Text>
        )}
      </View>
      {headToHead && <WinCounts match={match} headToHead={headToHead} />}
      <View style={styles.row}>
        <RecentResults name={match.playerA} results={recentResultsA} />
        <Text variant="caption" color="mutedText" isCompact>
          {translate('scores.detail.lastFive')}
        </Text>
        <RecentResults
          name={match.playerB}
          results={recentResultsB}
          isAlignedToEnd
        />
      </View>
    </Card>
  );
}
