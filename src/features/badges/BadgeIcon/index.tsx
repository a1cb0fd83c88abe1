import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Polygon} from 'react-native-svg';
import {GradientDefinition} from 'components/Gradient/GradientDefinition';
import {Icon, type IconName} from 'components/Icon';
import type {Badge} from 'data/api/generated/client';
import {colors} from 'theme';
import {styles} from './styles';

const HEXAGON_POINTS = '50,0 94,25 94,75 50,100 6,75 6,25';
const ICON_SIZE_RATIO = 0.46;

const ICONS_BY_BADGE_ID: Record<string, IconName> = {
  'first-serve': 'tennis',
  seeded: 'trophy',
  'long-rally': 'forum',
  'line-judge': 'tag-multiple',
  'first-return': 'comment-text',
  'good-call': 'tag-check',
  'crowd-pleaser': 'hand-clap',
  'tour-regular': 'airplane',
  'show-court': 'stadium-variant',
  'grand-slam': 'crown',
};
/** For a badge that the server added after this version of the app. */
const DEFAULT_ICON: IconName = 'medal';

/** A hexagon that is gold once `badge` is earned. */
export function BadgeIcon({badge, size}: {badge: Badge; size: number}) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      <Svg
        viewBox="0 0 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}>
        <Defs>
          <GradientDefinition
            id={gradientId}
            name="highlight"
            direction="diagonal"
          />
        </Defs>
        <Polygon
          points={HEXAGON_POINTS}
          fill={badge.earnedAt ? `url(#${gradientId})` : colors.control}
        />
      </Svg>
      <Icon
        name={ICONS_BY_BADGE_ID[badge.id] ?? DEFAULT_ICON}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={badge.earnedAt ? 'onHighlight' : 'mutedText'}
      />
    </View>
  );
}
