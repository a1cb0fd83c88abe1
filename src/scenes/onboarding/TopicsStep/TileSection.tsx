import {useState} from 'react';
import {View} from 'react-native';
import {SectionHeader} from 'components/SectionHeader';
import {SkeletonBlock} from 'components/Skeleton';
import {translate} from 'i18n';
import {radii} from 'theme';
import {listVisibleTopics, type TopicChoices} from './listVisibleTopics';
import {selectTileArtwork} from './selectTileArtwork';
import {PLAYER_TILE_HEIGHT, styles, TOURNAMENT_TILE_HEIGHT} from './styles';
import {PlayerOption, TournamentOption} from './TopicOptions';

const LAYOUTS = {
  player: {
    cellStyle: styles.playerCell,
    tileHeight: PLAYER_TILE_HEIGHT,
    collapsedCount: 6,
  },
  tournament: {
    cellStyle: styles.tournamentCell,
    tileHeight: TOURNAMENT_TILE_HEIGHT,
    collapsedCount: 4,
  },
};

interface TileSectionProps {
  type: keyof typeof LAYOUTS;
  choices: TopicChoices;
}

export function TileSection({type, choices}: TileSectionProps) {
  const [isExpanded, setExpanded] = useState(false);
  const {cellStyle, collapsedCount} = LAYOUTS[type];
  const topics = listVisibleTopics(
    choices,
    type,
    isExpanded ? Infinity : collapsedCount,
  );

  return (
    <View>
      <SectionHeader
        variant="overline"
        title={translate(`topics.groups.${type}`)}
        action={{
          label: translate(
            isExpanded
              ? 'onboarding.topics.showFewer'
              : 'onboarding.topics.showMore',
          ),
          onPress: () => setExpanded(!isExpanded),
        }}
      />
      <View style={styles.grid}>
        {topics.map((topic, index) => (
          <View key={topic.id} style={cellStyle}>
            {type === 'player' ? (
              <PlayerOption topic={topic} />
            ) : (
              <TournamentOption
                topic={topic}
                artwork={selectTileArtwork(topic, topics.slice(0, index))}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

export function TileSectionSkeleton({type}: Pick<TileSectionProps, 'type'>) {
  const {cellStyle, tileHeight, collapsedCount} = LAYOUTS[type];
  return (
    <>
      <View style={styles.skeletonTitle}>
        <SkeletonBlock width={88} height={12} />
      </View>
      <View style={styles.grid}>
        {Array.from({length: collapsedCount}, (_, index) => (
          <View key={index} style={cellStyle}>
            <SkeletonBlock height={tileHeight} borderRadius={radii.card} />
          </View>
        ))}
      </View>
    </>
  );
}
