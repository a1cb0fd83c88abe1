import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Flag} from 'components/Flag';
import {styles} from './styles';

const FLAG_WIDTH_RATIO = 0.4;

interface PlayerAvatarProps {
  name: string;
  country: string | null;
  size: number;
}

/** A player's initials, with their flag when the country is known. */
export function PlayerAvatar({name, country, size}: PlayerAvatarProps) {
  return (
    <View style={{width: size, height: size}}>
      <Avatar name={name} size={size} isNeutral />
      {country ? (
        <View style={styles.flag}>
          <Flag country={country} width={Math.round(size * FLAG_WIDTH_RATIO)} />
        </View>
      ) : null}
    </View>
  );
}
