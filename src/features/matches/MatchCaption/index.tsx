import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {MatchStatusLabel} from '../MatchStatusLabel';
import type {MatchDisplay} from '../useMatchDisplay';
import {styles} from './styles';

interface MatchCaptionProps {
  display: MatchDisplay;
  text: string;
  isFollowed?: boolean;
}

/** The line above a scoreboard: status, context, point label and the star of a followed player. */
export function MatchCaption({display, text, isFollowed}: MatchCaptionProps) {
  const {match, status, statusText} = display;
  return (
    <View style={styles.caption}>
      <MatchStatusLabel status={status} statusText={statusText} />
      <Text
        variant="caption"
        color="mutedText"
        numberOfLines={1}
        style={styles.text}
        isCompact>
        {text}
      </Text>
      {status === 'live' && match.pointLabel && (
        <Text variant="overline" color="primaryText" isCompact>
          {translate(`scores.pointLabels.${match.pointLabel.type}`)}
        </Text>
      )}
      {isFollowed && <Icon name="star" size={16} color="highlight" />}
    </View>
  );
}
