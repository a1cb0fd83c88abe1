import {View} from 'react-native';
import {Card} from 'components/Card';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {Text} from 'components/Text';
import {useStoreName} from 'features/ad-removal/useStoreName';
import {translate} from 'i18n';
import {styles} from './styles';

interface PriceRowProps {
  price: string | null;
  isLoading: boolean;
}

export function PriceRow({price, isLoading}: PriceRowProps) {
  const storeName = useStoreName();
  return (
    <Card style={styles.footerCard}>
      <View style={styles.texts}>
        <Text variant="subheading">{translate('ads.price.title')}</Text>
        <Text variant="caption" color="mutedText">
          {translate('ads.price.detail', {storeName})}
        </Text>
      </View>
      {isLoading ? (
        <Skeleton>
          <SkeletonBlock width={72} height={28} />
        </Skeleton>
      ) : (
        <Text variant="headline" isCompact>
          {price}
        </Text>
      )}
    </Card>
  );
}
