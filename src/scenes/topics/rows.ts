import type {
  MemberSummary,
  Source,
  SourceSummary,
  TopicType,
} from 'data/api/generated/client';
import type {TopicSummary} from 'types/topic';
import {normalizeSearchText} from 'utils/searchText';

const TOPIC_TYPES: TopicType[] = ['player', 'tournament', 'tour', 'theme'];

type GroupName = TopicType | 'source' | 'member' | 'other' | 'suggested';

export type ListedSource = SourceSummary & Partial<Pick<Source, 'kind'>>;

export type Row =
  | {kind: 'header'; id: GroupName}
  | {kind: 'topic'; id: string; topic: TopicSummary}
  | {kind: 'uncachedTopic'; id: string}
  | {kind: 'source'; id: string; source: ListedSource}
  | {kind: 'member'; id: string; member: MemberSummary};

/** A name for a record that could not be loaded: "court-report" gives "Court Report". */
export function formatSlug(slug: string): string {
  return slug
    .replace(/-/g, ' ')
    .replace(/\b[a-z]/g, letter => letter.toUpperCase());
}

export function createTopicRow(topic: TopicSummary): Row {
  return {kind: 'topic', id: topic.id, topic};
}

export function createSourceRow(source: ListedSource): Row {
  return {kind: 'source', id: source.id, source};
}

/** Returns `rows` under a header, or nothing if there are none. */
export function buildGroup(name: GroupName, rows: Row[]): Row[] {
  return rows.length > 0 ? [{kind: 'header', id: name}, ...rows] : [];
}

function groupTopicsByType(topics: TopicSummary[]): Row[] {
  return TOPIC_TYPES.flatMap(type =>
    buildGroup(
      type,
      topics.filter(topic => topic.type === type).map(createTopicRow),
    ),
  );
}

/** An id that is missing from `topicsById` still gets a row, so that the user can remove it. */
export function buildTopicGroups(
  topicIds: string[],
  topicsById: Record<string, TopicSummary>,
): Row[] {
  const uncachedRows = topicIds
    .filter(id => !topicsById[id])
    .map((id): Row => ({kind: 'uncachedTopic', id}));
  return [
    ...groupTopicsByType(topicIds.flatMap(id => topicsById[id] ?? [])),
    ...buildGroup('other', uncachedRows),
  ];
}

export function buildSourceGroup(
  sourceIds: string[],
  sourcesById: Record<string, SourceSummary>,
): Row[] {
  const sources = sourceIds.map(
    id => sourcesById[id] ?? {id, name: formatSlug(id), logoUrl: null},
  );
  return buildGroup('source', sources.map(createSourceRow));
}

export function buildMemberGroup(members: MemberSummary[]): Row[] {
  return buildGroup(
    'member',
    members.map(member => ({kind: 'member', id: member.id, member})),
  );
}

/** The server has matched `topics` to `input`; `sources` are matched here. */
export function buildSearchGroups(
  input: string,
  topics: TopicSummary[],
  sources: Source[],
): Row[] {
  const text = normalizeSearchText(input);
  const matchingSources = sources.filter(({name}) =>
    normalizeSearchText(name).includes(text),
  );
  return [
    ...groupTopicsByType(topics),
    ...buildGroup('source', matchingSources.map(createSourceRow)),
  ];
}
