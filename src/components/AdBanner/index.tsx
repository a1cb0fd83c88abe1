import {View} from 'react-native';
import type {ImageAsset} from 'assets';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Picture} from 'components/Picture';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {styles} from './styles';

export interface AdBannerProps {
  advertiser: string;
  title: string;
  artwork: ImageAsset;
  onRemoveAds: () => void;
}

/** An ad in a list. Its frame and leading picture set it apart from the articles around it. */
export function AdBanner({
  advertiser,
  title,
  artwork,
  onRemoveAds,
}: AdBannerProps) {
  return (
    <Touchable
      aria-label={translate('ads.accessibilityLabel', {advertiser, title})}
      onPress={onRemoveAds}
      style={styles.banner}>
      <Card style={styles.card}>
        <Picture artwork={artwork} style={styles.picture} />
        <View style={styles.texts}>
          <View style={styles.byline}>
            <StatusBadge label={translate('ads.badge')} />
            <Text
              variant="captionBold"
              color="mutedText"
              numberOfLines={1}
              style={styles.advertiser}>
              {advertiser}
            </Text>
          </View>
          <Text variant="subheading">{title}</Text>
          <View style={styles.action}>
            <Text variant="captionBold" color="primaryText">
              {translate('ads.removeAds')}
            </Text>
            <Icon name="chevron-right" size={16} color="primaryText" />
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
