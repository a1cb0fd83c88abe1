import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {artwork} from 'assets';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {Picture} from 'components/Picture';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {styles} from './styles';

const BENEFITS = [
  {name: 'community', icon: 'forum'},
  {name: 'reputation', icon: 'trophy'},
  {name: 'sync', icon: 'star'},
] as const;

export function SignedOutHeader() {
  const navigation = useNavigation();
  return (
    <>
      <Card hasGlow>
        <Picture artwork={artwork.hard.stadium} style={styles.signInPicture}>
          <Gradient name="cardScrim" direction="vertical" />
        </Picture>
        <View style={styles.signInContent}>
          <View>
            <Text role="heading" variant="headline">
              {translate('profile.signInCard.title')}
            </Text>
            <Text variant="bodySmall" color="mutedText">
              {translate('profile.signInCard.message')}
            </Text>
          </View>
          {BENEFITS.map(({name, icon}) => (
            <View key={name} style={styles.benefit}>
              <Icon name={icon} size={18} color="highlight" />
              <Text variant="label" color="bodyText" style={styles.benefitText}>
                {translate(`profile.signInCard.benefits.${name}`)}
              </Text>
            </View>
          ))}
          <Button
            label={translate('signIn.title')}
            style={styles.signInButton}
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </Card>
      <Text role="heading" variant="heading" style={styles.savedHeading}>
        {translate('profile.savedStories')}
      </Text>
    </>
  );
}
