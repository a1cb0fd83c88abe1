import {useState} from 'react';
import {EmptyState} from 'components/EmptyState';
import {SegmentedControl} from 'components/SegmentedControl';
import {useTopicPreference} from 'features/topics/useTopicPreference';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {DrawSection} from './DrawSection';
import {NewsSection, VideosSection} from './FeedSections';
import {PlayerMatchesSection, TournamentMatchesSection} from './MatchesSection';
import {OverviewSection} from './OverviewSection';
import {
  SECTIONS_BY_TOPIC_TYPE,
  type SectionProps,
  type TopicSection,
} from './sections';
import {StateContainer} from './StateContainer';
import {styles} from './styles';

interface SectionContentProps extends SectionProps {
  section: TopicSection;
  isPlayer: boolean;
}

function SectionContent({section, isPlayer, ...props}: SectionContentProps) {
  switch (section) {
    case 'overview':
      return <OverviewSection {...props} />;
    case 'news':
      return <NewsSection {...props} />;
    case 'matches':
      return isPlayer ? (
        <PlayerMatchesSection {...props} />
      ) : (
        <TournamentMatchesSection {...props} />
      );
    case 'draw':
      return <DrawSection {...props} />;
    case 'videos':
      return <VideosSection {...props} />;
  }
}

export function TopicSections({topic}: {topic: TopicSummary}) {
  const sections = SECTIONS_BY_TOPIC_TYPE[topic.type];
  const [section, setSection] = useState(sections[0]);
  const {isBlocked, unblockTopic} = useTopicPreference(topic);

  if (isBlocked) {
    return (
      <StateContainer>
        <EmptyState
          icon="cancel"
          title={translate('topicDetail.blocked.title', {
            name: topic.shortName,
          })}
          message={translate('topicDetail.blocked.message')}
          action={{label: translate('topics.unblock'), onPress: unblockTopic}}
        />
      </StateContainer>
    );
  }
  return (
    <>
      <SegmentedControl
        options={sections.map(value => ({
          value,
          label: translate(`topicDetail.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
        style={styles.sectionControl}
      />
      <SectionContent
        section={section}
        isPlayer={topic.type === 'player'}
        topicId={topic.id}
        onSelectSection={setSection}
      />
    </>
  );
}
