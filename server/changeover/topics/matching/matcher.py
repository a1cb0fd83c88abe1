"""Decides which phrases of an article refer to topics."""

from dataclasses import dataclass
from typing import NamedTuple

from changeover.topics.matching import context
from changeover.topics.matching.phrases import PhraseIndex, PhraseMatch, PhraseType, TopicSummary
from changeover.topics.matching.tokens import Tokens, tokenize_text
from changeover.topics.models import TopicType

SPORT_NAME = "tennis"


class Mention(NamedTuple):
    topic: TopicSummary
    start: int
    end: int


@dataclass(frozen=True, slots=True)
class AnnotatedText:
    tokens: Tokens
    mentions: list[Mention]
    # The subsets of `mentions` by topic type.
    players: list[Mention]
    tournaments: list[Mention]


@dataclass(frozen=True, slots=True)
class AnnotatedArticle:
    title: AnnotatedText
    excerpt: AnnotatedText
    is_about_tennis: bool

    def list_topic_ids(self) -> list[str]:
        """Return the mentioned topics in order of appearance, followed by their tours."""
        topics = [mention.topic for mention in self.title.mentions + self.excerpt.mentions]
        tour_ids = [topic.tour_topic_id for topic in topics if topic.tour_topic_id]
        return list(dict.fromkeys([topic.id for topic in topics] + tour_ids))


@dataclass(frozen=True, slots=True)
class ArticleEvidence:
    """What the title and excerpt together show about phrases that are ambiguous alone."""

    fully_named_topics: set[TopicSummary]
    topics_with_namesake: set[TopicSummary]


def annotate_article(title: str, excerpt: str, index: PhraseIndex) -> AnnotatedArticle:
    texts = [
        (tokens, find_matches(tokens, index)) for tokens in map(tokenize_text, (title, excerpt))
    ]
    evidence = collect_evidence(texts)
    accepted_matches = [
        [(match, topic) for match in matches for topic in select_topics(tokens, match, evidence)]
        for tokens, matches in texts
    ]
    is_about_tennis = any(SPORT_NAME in tokens.words for tokens, _ in texts) or any(
        is_tennis_evidence(match, topic) for matches in accepted_matches for match, topic in matches
    )
    annotated_title, annotated_excerpt = (
        build_annotated_text(tokens, matches, include_locations=is_about_tennis)
        for (tokens, _), matches in zip(texts, accepted_matches, strict=True)
    )
    return AnnotatedArticle(annotated_title, annotated_excerpt, is_about_tennis)


def find_matches(tokens: Tokens, index: PhraseIndex) -> list[PhraseMatch]:
    return [
        match
        for match in index.find_matches(tokens.words)
        if context.has_required_case(tokens, match) and not context.has_name_suffix(tokens, match)
    ]


def collect_evidence(texts: list[tuple[Tokens, list[PhraseMatch]]]) -> ArticleEvidence:
    evidence = ArticleEvidence(set(), set())
    for tokens, matches in texts:
        for match in matches:
            if match.phrase.type is PhraseType.FULL_NAME:
                evidence.fully_named_topics.update(match.phrase.topics)
            elif context.is_namesake(tokens, match):
                evidence.topics_with_namesake.update(match.phrase.topics)
    return evidence


def select_topics(
    tokens: Tokens, match: PhraseMatch, evidence: ArticleEvidence
) -> list[TopicSummary]:
    topics = match.phrase.topics
    if match.phrase.type is not PhraseType.SHORT_NAME:
        return topics
    if context.is_namesake(tokens, match):
        return []
    if fully_named_topics := [topic for topic in topics if topic in evidence.fully_named_topics]:
        return fully_named_topics
    if len(topics) > 1 or topics[0] in evidence.topics_with_namesake:
        return []
    return [] if context.is_ambiguous_surname(tokens, match) else topics


def is_tennis_evidence(match: PhraseMatch, topic: TopicSummary) -> bool:
    """Cities and themes also occur in the news of other sports."""
    return match.phrase.type is not PhraseType.LOCATION and topic.type is not TopicType.THEME


def build_annotated_text(
    tokens: Tokens, matches: list[tuple[PhraseMatch, TopicSummary]], *, include_locations: bool
) -> AnnotatedText:
    mentions = [
        Mention(topic, match.start, match.end)
        for match, topic in matches
        if include_locations or match.phrase.type is not PhraseType.LOCATION
    ]
    players = [mention for mention in mentions if mention.topic.type is TopicType.PLAYER]
    tournaments = [mention for mention in mentions if mention.topic.type is TopicType.TOURNAMENT]
    return AnnotatedText(tokens, mentions, players, tournaments)
