import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {PlayerAvatar} from 'components/PlayerAvatar';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {MatchPlayer} from 'data/api/generated/client';
import {getGivenName} from 'features/matches/labels';
import {useTopicPreference} from 'features/topics/useTopicPreference';
import {translate} from 'i18n';
import {AVATAR_SIZE, DOUBLES_AVATAR_SIZE, styles} from './styles';
import {TopicLink} from './TopicLink';

const MAX_REGULAR_SURNAME_LENGTH = 10;

interface PlayerProps {
  player: MatchPlayer;
}

function FollowToggle({player, hasText}: PlayerProps & {hasText?: boolean}) {
  const {topicId, ...names} = player;
  const {isFollowed, toggleFollow} = useTopicPreference({
    id: topicId,
    type: 'player',
    ...names,
  });
  const state = isFollowed ? 'following' : 'follow';
  return (
    <Touchable
      aria-label={translate(`topics.actionLabels.${state}`, {
        name: player.name,
      })}
      onPress={toggleFollow}
      style={[styles.follow, hasText && styles.followWithText]}>
      <Icon
        name={isFollowed ? 'star' : 'star-outline'}
        size={hasText ? 16 : 20}
        color={isFollowed ? 'highlight' : 'bodyText'}
      />
      {hasText && (
        <Text variant="caption" color="bodyText" isCompact>
          {translate(`topics.${state}`)}
        </Text>
      )}
    </Touchable>
  );
}

/** A long surname gets smaller type, so that it never breaks inside a word. */
function Surname({
  player: {shortName},
  isSmall,
}: PlayerProps & {isSmall?: boolean}) {
  const isLong = shortName.length > MAX_REGULAR_SURNAME_LENGTH;
  return (
    <Text
      variant={isSmall || isLong ? 'label' : 'heading'}
      numberOfLines={/[ -]/.test(shortName) ? 2 : 1}
      adjustsFontSizeToFit
      style={styles.text}
      isCompact>
      {shortName}
    </Text>
  );
}

function PlayerLink({
  player,
  avatarSize,
  children,
}: PropsWithChildren<PlayerProps & {avatarSize: number}>) {
  const {topicId, name, country} = player;
  return (
    <TopicLink topicId={topicId} aria-label={name} style={styles.player}>
      <PlayerAvatar name={name} country={country} size={avatarSize} />
      <View style={styles.name}>{children}</View>
    </TopicLink>
  );
}

function SinglesPlayer({player}: PlayerProps) {
  return (
    <>
      <PlayerLink player={player} avatarSize={AVATAR_SIZE}>
        <Text
          variant="caption"
          color="bodyText"
          numberOfLines={1}
          style={styles.text}
          isCompact>
          {getGivenName(player)}
        </Text>
        <Surname player={player} />
      </PlayerLink>
      <FollowToggle player={player} hasText />
    </>
  );
}

function DoublesPlayer({player}: PlayerProps) {
  return (
    <View style={styles.doublesPlayer}>
      <PlayerLink player={player} avatarSize={DOUBLES_AVATAR_SIZE}>
        <Surname player={player} isSmall />
      </PlayerLink>
      <View style={styles.doublesFollow}>
        <FollowToggle player={player} />
      </View>
    </View>
  );
}

/** Each player links to their page, and has a follow button beside the link. */
export function HeroSide({players}: {players: MatchPlayer[]}) {
  const Player = players.length === 1 ? SinglesPlayer : DoublesPlayer;
  return (
    <View style={styles.side}>
      {players.map(player => (
        <Player key={player.topicId} player={player} />
      ))}
    </View>
  );
}
