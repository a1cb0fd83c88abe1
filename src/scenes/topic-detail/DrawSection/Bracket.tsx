import {ScrollView, View} from 'react-native';
import type {DrawRound} from 'data/api/generated/client';
import {getBracketHeight, listSlotLayouts} from './bracketLayout';
import {BracketSlot} from './BracketSlot';
import {ChampionCard} from './ChampionCard';
import {formatRoundTitle} from './drawRules';
import {RoundHeader} from './RoundHeader';
import {styles} from './styles';
import {useBracketScroll} from './useBracketScroll';

/** A column per round. It snaps to a round, and renders only the slots near the viewport. */
export function Bracket({rounds}: {rounds: DrawRound[]}) {
  const {viewport, columnWidth, scrollToRound, verticalProps, horizontalProps} =
    useBracketScroll(rounds);
  const height = getBracketHeight(rounds, viewport.roundIndex);

  return (
    <>
      <RoundHeader
        rounds={rounds}
        roundIndex={viewport.roundIndex}
        onSelectRound={scrollToRound}
      />
      <ScrollView
        testID="draw-slots"
        contentContainerStyle={styles.bracket}
        {...verticalProps}>
        <ScrollView
          testID="draw-rounds"
          horizontal
          decelerationRate="fast"
          disableIntervalMomentum
          showsHorizontalScrollIndicator={false}
          {...horizontalProps}>
          {rounds.map(({round, slots}, roundIndex) => (
            <View
              key={round}
              role="group"
              aria-label={formatRoundTitle(round)}
              style={round === 'F' ? styles.finalColumn : {width: columnWidth}}>
              <View style={[styles.slots, {height}]}>
                {listSlotLayouts(rounds, roundIndex, viewport).map(layout => (
                  <BracketSlot
                    key={layout.slotIndex}
                    rounds={rounds}
                    roundIndex={roundIndex}
                    hasPairConnector={roundIndex > viewport.roundIndex}
                    {...layout}
                  />
                ))}
              </View>
              {round === 'F' &&
                roundIndex === viewport.roundIndex &&
                slots[0] && <ChampionCard final={slots[0]} />}
            </View>
          ))}
        </ScrollView>
      </ScrollView>
    </>
  );
}
