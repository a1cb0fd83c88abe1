import {StyleSheet, View} from 'react-native';
import type {ImageAsset} from 'assets';
import {AvatarRow} from 'components/AvatarRow';
import {Chip} from 'components/Chip';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {Picture} from 'components/Picture';
import {PlayerAvatar} from 'components/PlayerAvatar';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {getTopicRowContent} from 'features/topics/TopicRow';
import {useTopicPreference} from 'features/topics/useTopicPreference';
import type {TopicSummary} from 'types/topic';
import {styles} from './styles';

interface TopicOptionProps {
  topic: TopicSummary;
}

function useFollowCheckbox(topic: TopicSummary) {
  const {isFollowed, toggleFollow} = useTopicPreference(topic);
  const checkboxProps = {
    role: 'checkbox',
    'aria-label': topic.name,
    'aria-checked': isFollowed,
    onPress: toggleFollow,
  } as const;
  return {isFollowed, checkboxProps};
}

function CheckMark() {
  return (
    <View style={styles.checkMark}>
      <Icon name="check-bold" size={13} color="background" />
    </View>
  );
}

export function PlayerOption({topic}: TopicOptionProps) {
  const {isFollowed, checkboxProps} = useFollowCheckbox(topic);
  return (
    <Touchable
      {...checkboxProps}
      style={[
        styles.tile,
        styles.playerTile,
        isFollowed && styles.selectedTile,
      ]}>
      <PlayerAvatar name={topic.name} country={topic.country} size={52} />
      <Text variant="label" style={styles.centeredText} isCompact>
        {topic.shortName}
      </Text>
      <View style={styles.tileCorner}>{isFollowed && <CheckMark />}</View>
    </Touchable>
  );
}

export function TournamentOption({
  topic,
  artwork,
}: TopicOptionProps & {artwork: ImageAsset}) {
  const {isFollowed, checkboxProps} = useFollowCheckbox(topic);
  return (
    <Touchable
      {...checkboxProps}
      style={[
        styles.tile,
        styles.tournamentTile,
        isFollowed && styles.selectedTile,
      ]}>
      <Picture artwork={artwork} style={StyleSheet.absoluteFill}>
        <Gradient name="tileScrim" direction="horizontal" />
      </Picture>
      <Text variant="label" style={styles.tournamentName} isCompact>
        {topic.name}
      </Text>
      {isFollowed && <CheckMark />}
    </Touchable>
  );
}

export function ChipOption({topic}: TopicOptionProps) {
  const {isFollowed, checkboxProps} = useFollowCheckbox(topic);
  return (
    <Chip
      {...checkboxProps}
      label={topic.name}
      isSelected={isFollowed}
      leading={
        <Icon
          name={isFollowed ? 'check-bold' : 'plus'}
          size={16}
          color={isFollowed ? 'primaryText' : 'mutedText'}
        />
      }
    />
  );
}

export function RowOption({topic}: TopicOptionProps) {
  const {isFollowed, checkboxProps} = useFollowCheckbox(topic);
  return (
    <Touchable {...checkboxProps}>
      <AvatarRow
        {...getTopicRowContent(topic)}
        trailing={
          <Icon
            name={isFollowed ? 'check-circle' : 'plus-circle-outline'}
            size={26}
            color={isFollowed ? 'primaryText' : 'mutedText'}
          />
        }
      />
    </Touchable>
  );
}
