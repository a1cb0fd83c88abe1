import {View} from 'react-native';
import type {NameStyle} from '../labels';
import {PLAYING_SIDES} from '../matchRules';
import {RevealBadge} from '../RevealBadge';
import type {MatchDisplay} from '../useMatchDisplay';
import {measureSetColumns, type SetColumn} from './columns';
import {SideName} from './SideName';
import {SideScore} from './SideScore';
import {StartTime} from './StartTime';
import {styles} from './styles';

interface ScoreboardProps {
  display: MatchDisplay;
  nameStyle: NameStyle;
  /** 1 truncates a long name, for a parent of fixed height. */
  nameLineCount?: 1 | 2;
  /** For a parent that aligns a header with the sets. */
  columns?: SetColumn[];
}

/** Two lines in a fixed order: flag, name, seed, server or winner, sets and game points. */
export function Scoreboard({
  display,
  nameStyle,
  nameLineCount = 2,
  columns = measureSetColumns(display.match),
}: ScoreboardProps) {
  const {match, status, isScoreMasked} = display;
  return (
    <View style={styles.scoreboard}>
      <View style={styles.lines}>
        {PLAYING_SIDES.map(side => (
          <View key={side} style={styles.line}>
            <SideName
              match={match}
              side={side}
              nameStyle={nameStyle}
              lineCount={nameLineCount}
            />
            <SideScore
              match={match}
              side={side}
              columns={columns}
              isLive={status === 'live'}
            />
          </View>
        ))}
      </View>
      {display.startClockTime !== null && <StartTime display={display} />}
      {isScoreMasked && <RevealBadge />}
    </View>
  );
}
