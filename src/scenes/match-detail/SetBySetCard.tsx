import {View} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {Scoreboard} from 'features/matches/Scoreboard';
import {
  GAME_POINTS_WIDTH,
  measureSetColumns,
} from 'features/matches/Scoreboard/columns';
import type {MatchDisplay} from 'features/matches/useMatchDisplay';
import {translate} from 'i18n';
import {styles} from './styles';

interface ColumnLabelProps {
  text: string;
  width: number;
  marginRight?: number;
}

/** Its text does not scale, because its width must equal that of the score below it. */
function ColumnLabel({text, ...size}: ColumnLabelProps) {
  return (
    <View aria-hidden style={size}>
      <Text
        variant="caption"
        color="mutedText"
        allowFontScaling={false}
        style={styles.centeredText}>
        {text}
      </Text>
    </View>
  );
}

export function SetBySetCard({display}: {display: MatchDisplay}) {
  const {match, status, description} = display;
  const hasSets = match.sets.length > 0;
  return (
    <Card
      accessible
      role="group"
      aria-label={description}
      hasGlow={status === 'live'}
      style={styles.card}>
      <View style={styles.cardHeader}>
        <Text
          variant="overline"
          color="mutedText"
          style={styles.cardTitle}
          isCompact>
          {hasSets
            ? translate('scores.detail.setBySet')
            : translate('scores.detail.bestOf', {count: match.bestOf})}
        </Text>
        {measureSetColumns(match).map(({gamesWidth, gapWidth}, index) => (
          <ColumnLabel
            key={index}
            text={String(index + 1)}
            width={gamesWidth}
            marginRight={gapWidth}
          />
        ))}
        {match.gamePoints && (
          <ColumnLabel
            text={translate('scores.detail.game')}
            width={GAME_POINTS_WIDTH}
          />
        )}
      </View>
      <Scoreboard display={display} nameStyle={hasSets ? 'initial' : 'full'} />
    </Card>
  );
}
