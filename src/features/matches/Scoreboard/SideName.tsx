import {View} from 'react-native';
import {Flag} from 'components/Flag';
import {Text} from 'components/Text';
import type {Match, MatchSide} from 'data/api/generated/client';
import {formatSideName, type NameStyle} from '../labels';
import {getMatchSide, getOpponent, type PlayingSide} from '../matchRules';
import {isDense} from './columns';
import {styles} from './styles';

const PAIR_FLAG_WIDTH = 16;
const NO_BREAK_SPACE = '\u00A0';

interface SideNameProps {
  match: Match;
  side: PlayingSide;
  nameStyle: NameStyle;
  lineCount: number;
}

export function SideFlags({players}: Pick<MatchSide, 'players'>) {
  const [country = null, partnerCountry] = new Set(
    players.map(player => player.country),
  );
  if (partnerCountry === undefined) {
    return <Flag country={country} />;
  }
  return (
    <View style={styles.flagPair}>
      <Flag country={country} width={PAIR_FLAG_WIDTH} />
      <View style={styles.partnerFlag}>
        <Flag country={partnerCountry} width={PAIR_FLAG_WIDTH} />
      </View>
    </View>
  );
}

export function SideName({match, side, nameStyle, lineCount}: SideNameProps) {
  const matchSide = getMatchSide(match, side);
  const isPair = matchSide.players.length > 1;
  const hasLost = match.winner === getOpponent(side);
  return (
    <>
      <SideFlags players={matchSide.players} />
      <Text
        variant={isDense(match) || isPair ? 'label' : 'subheading'}
        numberOfLines={lineCount}
        style={[styles.name, hasLost && styles.lost]}
        isCompact>
        {formatSideName(matchSide, isDense(match) ? 'surname' : nameStyle)}
        {matchSide.seed !== null && (
          <Text
            variant="caption"
            color="mutedText"
            style={styles.seed}
            isCompact>
            {NO_BREAK_SPACE}
            {matchSide.seed}
          </Text>
        )}
      </Text>
    </>
  );
}
