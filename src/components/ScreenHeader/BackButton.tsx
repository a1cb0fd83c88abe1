import {useNavigation} from '@react-navigation/native';
import {Icon} from 'components/Icon';
import {SkewedBox} from 'components/SkewedBox';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {styles} from './styles';

export interface BackButtonProps {
  /** `close` is for a scene that slides up over the current task. */
  backAction?: 'back' | 'close';
  /** Replaces the default, which leaves the scene. */
  onBack?: () => void;
}

export function BackButton({backAction = 'back', onBack}: BackButtonProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={translate(`common.${backAction}`)}
      onPress={onBack ?? (() => navigation.goBack())}>
      <SkewedBox style={styles.backButton}>
        <Icon
          name={backAction === 'back' ? 'chevron-left' : 'close'}
          size={22}
        />
      </SkewedBox>
    </Touchable>
  );
}
