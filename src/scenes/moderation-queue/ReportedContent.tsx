import {useNavigation} from '@react-navigation/native';
import {useRecyclingState} from '@shopify/flash-list';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import type {ModerationItem} from 'data/api/generated/client';
import {ImageGrid} from 'features/posts/ImageGrid';
import {translate} from 'i18n';
import {styles} from './styles';
import {listTextVersions, truncateBody, type TextVersion} from './textVersions';

function VersionBlock({
  text,
  label,
  isExpanded,
}: TextVersion & {isExpanded: boolean}) {
  return (
    <View style={styles.version}>
      {label && (
        <Text variant="overline" color="mutedText">
          {translate(`moderation.item.versions.${label}`)}
        </Text>
      )}
      {text.title ? <Text variant="subheading">{text.title}</Text> : null}
      {text.body ? (
        <Text variant="bodySmall" color="bodyText">
          {isExpanded ? text.body : truncateBody(text.body)}
        </Text>
      ) : null}
      {text.pollOptions.map((option, index) => (
        <View key={index} style={styles.row}>
          <Icon name="radiobox-blank" size={16} color="mutedText" />
          <Text variant="bodySmall" style={styles.flexible}>
            {option}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ReportedContent({item}: {item: ModerationItem}) {
  const navigation = useNavigation();
  const [isExpanded, setExpanded] = useRecyclingState(false, [item.targetId]);
  const {postId, imageUrls} = item;
  const versions = listTextVersions(item);
  const hasLongBody = versions.some(
    ({text}) => truncateBody(text.body) !== text.body,
  );

  return (
    <>
      {versions.map((version, index) => (
        <VersionBlock key={index} {...version} isExpanded={isExpanded} />
      ))}
      {postId !== null && imageUrls.length > 0 && (
        <ImageGrid
          urls={imageUrls}
          onPressImage={initialIndex =>
            navigation.navigate('ImageViewer', {postId, initialIndex})
          }
        />
      )}
      {postId !== null && (
        <View style={styles.links}>
          <TextButton
            label={translate('moderation.item.openThread')}
            onPress={() => navigation.navigate('PostDetail', {postId})}
          />
          {hasLongBody && (
            <TextButton
              label={translate(
                `moderation.item.${isExpanded ? 'showLess' : 'showMore'}`,
              )}
              color="bodyText"
              onPress={() => setExpanded(!isExpanded)}
            />
          )}
        </View>
      )}
    </>
  );
}
