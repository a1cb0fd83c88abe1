import {FlexWidget} from 'react-native-android-widget';
import type {WidgetSet, WidgetSide} from 'data/api/generated/client';
import {styles} from './styles';
import {WidgetText} from './WidgetText';

function SetCell({set}: {set: WidgetSet}) {
  return (
    <FlexWidget style={styles.set}>
      <WidgetText
        text={String(set.games)}
        style={set.isLost ? styles.lostGames : styles.games}
      />
      {set.tiebreak !== null && (
        // Without the wrapper, Android would align the superscript's baseline with the games.
        <FlexWidget>
          <WidgetText text={String(set.tiebreak)} style={styles.tiebreak} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

export function SideRow({side}: {side: WidgetSide}) {
  return (
    <FlexWidget style={styles.side}>
      <WidgetText text={side.flag ?? ''} style={styles.flag} />
      <FlexWidget style={styles.entrant}>
        <WidgetText text={side.name} style={styles.name} />
        {side.seed !== null && (
          <WidgetText text={String(side.seed)} style={styles.mutedText} />
        )}
      </FlexWidget>
      {side.isServing && <FlexWidget style={styles.serveMarker} />}
      {side.sets.map((set, index) => (
        <SetCell key={index} set={set} />
      ))}
    </FlexWidget>
  );
}
