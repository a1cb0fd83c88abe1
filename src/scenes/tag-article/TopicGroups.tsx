import {View} from 'react-native';
import {SectionHeader} from 'components/SectionHeader';
import type {ArticleTagList} from 'data/api/generated/client';
import {Notice} from 'features/posts/Notice';
import {listPendingTopics} from 'features/tags/tagProgress';
import {TagRow} from 'features/tags/TagRow';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {selectSuggestedTopics} from './selectSuggestedTopics';
import {styles} from './styles';

interface TopicGroupsProps {
  articleId: string;
  tagList: ArticleTagList;
  candidateTopics: TopicSummary[];
}

export function TopicGroups({
  articleId,
  tagList,
  candidateTopics,
}: TopicGroupsProps) {
  const groups = [
    {name: 'pending', topics: listPendingTopics(tagList)},
    {
      name: 'suggested',
      topics: selectSuggestedTopics(candidateTopics, tagList),
    },
  ] as const;

  return (
    <>
      <View style={styles.inset}>
        <Notice
          icon="trophy"
          color="highlight"
          message={translate('tags.explanation', {
            count: tagList.requiredMemberCount,
          })}
        />
      </View>
      {groups
        .filter(({topics}) => topics.length > 0)
        .map(({name, topics}) => (
          <View key={name}>
            <View style={styles.inset}>
              <SectionHeader
                variant="overline"
                title={translate(`tags.groups.${name}`)}
              />
            </View>
            {topics.map(topic => (
              <TagRow
                key={topic.id}
                articleId={articleId}
                tagList={tagList}
                topic={topic}
              />
            ))}
          </View>
        ))}
    </>
  );
}
