import {View} from 'react-native';
import {SourceLogo} from 'components/SourceLogo';
import {Text} from 'components/Text';
import type {Article} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {formatAge, formatTimeAgo} from 'utils/dates';
import {styles} from './styles';

interface SourceBylineProps {
  item: Pick<Article, 'source' | 'publishedAt'>;
}

/** The source's logo and name with the article's age. Touches pass through to the card behind it. */
export function SourceByline({item: {source, publishedAt}}: SourceBylineProps) {
  const now = useServerTime();
  return (
    <View
      accessible
      role="group"
      // A screen reader would read "12m" as a distance.
      aria-label={`${source.name}, ${formatTimeAgo(publishedAt, now)}`}
      style={styles.byline}>
      <SourceLogo source={source} size={18} />
      <Text
        variant="captionBold"
        color="bodyText"
        numberOfLines={1}
        style={styles.name}
        isCompact>
        {source.name}
      </Text>
      <Text variant="caption" color="mutedText" style={styles.age} isCompact>
        · {formatAge(publishedAt, now)}
      </Text>
    </View>
  );
}
