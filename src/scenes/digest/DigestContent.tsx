import {memo} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {SkewedBox} from 'components/SkewedBox';
import {Text} from 'components/Text';
import type {Digest} from 'data/api/generated/client';
import {ArticleRows} from 'features/articles/ArticleRows';
import {MatchRows} from 'features/matches/MatchRows';
import {hasEarlierResult} from 'features/matches/spoilerRules';
import {VideoCards} from 'features/videos/VideoCards';
import {translate} from 'i18n';
import {DigestFooter} from './DigestFooter';
import {DigestHeader} from './DigestHeader';
import {listSections, type DigestSectionName} from './digestRules';
import {styles} from './styles';

const ICONS: Record<DigestSectionName, IconName> = {
  results: 'trophy',
  articles: 'newspaper-variant',
  videos: 'play',
  upcomingMatches: 'clock-time-four',
};

interface SectionItemsProps {
  digest: Digest;
  section: DigestSectionName;
}

function SectionItems({digest, section}: SectionItemsProps) {
  switch (section) {
    case 'articles':
      return <ArticleRows items={digest.articles} />;
    case 'videos':
      return <VideoCards items={digest.videos} />;
    case 'results':
    case 'upcomingMatches':
      return (
        <MatchRows
          matches={digest[section]}
          isLaterRound={match => hasEarlierResult(match, digest.results)}
        />
      );
  }
}

/** Memoized, because the scene renders at each step of the reading progress. */
export const DigestContent = memo(function DigestSections({
  digest,
}: {
  digest: Digest;
}) {
  return (
    <>
      <DigestHeader digest={digest} />
      {listSections(digest).map(section => (
        <View key={section}>
          <View style={styles.sectionHeader}>
            <SkewedBox gradient="primary" style={styles.sectionIcon}>
              <Icon name={ICONS[section]} size={16} />
            </SkewedBox>
            <Text role="heading" variant="headline" style={styles.sectionTitle}>
              {translate(`digest.sections.${section}`)}
            </Text>
            <Text variant="caption" color="mutedText" isCompact>
              {translate(`digest.sectionNotes.${section}`)}
            </Text>
          </View>
          <SectionItems digest={digest} section={section} />
        </View>
      ))}
      <DigestFooter />
    </>
  );
});
