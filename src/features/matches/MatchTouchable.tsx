import {useNavigation} from '@react-navigation/native';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {translate} from 'i18n';
import type {MatchDisplay} from './useMatchDisplay';
import {useSpoilerMask} from './useSpoilerMask';

interface MatchTouchableProps extends TouchableProps {
  display: MatchDisplay;
}

/** Reads as one sentence. A tap reveals a masked score, and otherwise opens Match detail. */
export function MatchTouchable({display, ...props}: MatchTouchableProps) {
  const {match, isScoreMasked, description} = display;
  const navigation = useNavigation();
  const {revealMatch} = useSpoilerMask(match.id);

  function openMatch() {
    navigation.navigate('MatchDetail', {matchId: match.id});
  }

  return (
    <Touchable
      aria-label={
        isScoreMasked
          ? `${description}, ${translate('scores.description.masked')}`
          : description
      }
      onPress={isScoreMasked ? revealMatch : openMatch}
      {...props}
    />
  );
}
