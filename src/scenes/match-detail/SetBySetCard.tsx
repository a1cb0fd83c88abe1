import {useState} from 'react';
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

// A flag, the longest word of a name, the server marker and the game points.
const RESERVED_WIDTH = 180;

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
  const [rowWidth, setRowWidth] = useState(0);
  const columns = measureSetColumns(match, rowWidth - RESERVED_WIDTH);
  const hasSets = match.sets.length > 0;
  return (
    <Card
      accessible
      role="group"
      aria-label={description}
      hasGlow={status === 'live'}
      style={styles.card}>
      <View
        style={styles.cardHeader}
        onLayout={event => setRowWidth(event.nativeEvent.layout.width)}>
        <Text
          variant="overline"
          color="mutedText"
          style={styles.cardTitle}
          isCompact>
          {hasSets
            ? translate('scores.detail.setBySet')
            : translate('scores.detail.bestOf', {count: match.bestOf})}
        </Text>
        {columns.map(({gamesWidth, gapWidth}, index) => (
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
      <Scoreboard
        display={display}
        nameStyle={hasSets ? 'initial' : 'full'}
        columns={columns}
      />
    </Card>
  );
}
