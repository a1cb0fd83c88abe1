import {View} from 'react-native';
import {Card} from 'components/Card';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {SkewedBadge} from 'components/SkewedBadge';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {colors} from 'theme';
import {BallIllustration} from './BallIllustration';
import {styles} from './styles';

const BENEFITS = ['noAds', 'oneTime', 'restore', 'support'] as const;

export function OfferCard({isOwned}: {isOwned: boolean}) {
  const variant = isOwned ? 'owned' : 'offer';
  return (
    <Card hasGlow style={styles.card}>
      <Gradient name="glow" direction="fromTopRight" />
      <View style={styles.hero}>
        <BallIllustration
          trailColor={isOwned ? colors.highlight : colors.selectedBorder}
        />
        <SkewedBadge label={translate('ads.supporter')} tone="highlight" />
        <Text role="heading" variant="display">
          {translate(`ads.${variant}.title`)}
        </Text>
      </View>
      <View style={styles.details}>
        <Text color="bodyText">{translate(`ads.${variant}.message`)}</Text>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <View style={[styles.checkMark, isOwned && styles.ownedCheckMark]}>
              <Icon
                name="check-bold"
                size={14}
                color={isOwned ? 'onHighlight' : 'text'}
              />
            </View>
            <Text variant="label" style={styles.texts}>
              {translate(`ads.benefits.${benefit}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
