import {View} from 'react-native';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import type {MatchDisplay} from '../useMatchDisplay';
import {styles} from './styles';

/** Replaces the score until the match starts. */
export function StartTime({display}: {display: MatchDisplay}) {
  return (
    <View style={styles.startTime}>
      {display.match.startTimeType === 'not_before' && (
        <Text variant="caption" color="mutedText" isCompact>
          {translate('scores.notBefore')}
        </Text>
      )}
      <Text variant="heading" isCompact>
        {display.startClockTime}
      </Text>
    </View>
  );
}
