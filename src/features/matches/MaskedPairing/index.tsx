import type {PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Touchable} from 'components/Touchable';
import type {Match} from 'data/api/generated/client';
import {translate} from 'i18n';
import {formatRound} from '../labels';
import {PlayerPlaceholders} from '../MatchRowSkeleton';
import {RevealBadge} from '../RevealBadge';
import {useSpoilerMask} from '../useSpoilerMask';
import {styles} from './styles';

interface MaskedPairingProps extends PropsWithChildren {
  match: Match;
  style: StyleProp<ViewStyle>;
}

/** Replaces a scoreboard whose players would reveal earlier winners. `children` go above it. */
export function MaskedPairing({match, style, children}: MaskedPairingProps) {
  const {revealMatch} = useSpoilerMask(match.id);
  return (
    <Touchable
      aria-label={translate('scores.description.maskedPlayers', {
        round: formatRound(match.round),
      })}
      onPress={revealMatch}
      style={style}>
      {children}
      <View style={styles.scoreboard}>
        <View style={styles.placeholders}>
          <PlayerPlaceholders />
        </View>
        <RevealBadge />
      </View>
    </Touchable>
  );
}
