"""Tests of the words around a phrase."""

from changeover.topics.matching.phrases import PhraseMatch, PhraseType
from changeover.topics.matching.tokens import Tokens
from changeover.topics.matching.word_lists import (
    AMBIGUOUS_SURNAMES,
    GIVEN_NAMES,
    NAME_SUFFIXES,
    WORDS_AFTER_PLAYER,
    WORDS_BEFORE_PLAYER,
)

CASE_INSENSITIVE_TYPES = (PhraseType.FULL_NAME, PhraseType.KEYWORD)
PLAYER_NAME_TYPES = (PhraseType.FULL_NAME, PhraseType.SHORT_NAME, PhraseType.IMPORTED_NAME)


def has_required_case(tokens: Tokens, match: PhraseMatch) -> bool:
    if match.phrase.type in CASE_INSENSITIVE_TYPES:
        return True
    # The first word of a surname can be a lowercase particle.
    is_surname = match.phrase.type is PhraseType.SHORT_NAME
    return tokens.is_capitalized(match.end - 1) and (
        is_surname or tokens.is_capitalized(match.start)
    )


def has_name_suffix(tokens: Tokens, match: PhraseMatch) -> bool:
    """Return True for the player's name in "Rod Laver Arena"."""
    return (
        match.phrase.type in PLAYER_NAME_TYPES
        and tokens.get_word_after(match.end - 1) in NAME_SUFFIXES
        and tokens.is_capitalized(match.end)
    )


def is_namesake(tokens: Tokens, match: PhraseMatch) -> bool:
    """Return True for a short name inside another person's name: "Toni Nadal", "Paul Annacone"."""
    if match.phrase.type is not PhraseType.SHORT_NAME:
        return False
    if tokens.get_word_before(match.start) in GIVEN_NAMES:
        return tokens.is_capitalized(match.start - 1)
    return (
        tokens.words[match.start] in GIVEN_NAMES
        and tokens.is_after_space(match.end)
        and tokens.cased_words[match.end].istitle()
        and tokens.is_sentence_case()
    )


def is_ambiguous_surname(tokens: Tokens, match: PhraseMatch) -> bool:
    """Return True for "Keys" in "Keys to the final", and False in "Keys beats a qualifier"."""
    if " ".join(tokens.words[match.start : match.end]) not in AMBIGUOUS_SURNAMES:
        return False
    next_word = tokens.get_word_after(match.end - 1)
    # The slice ignores punctuation, for "vs. Paul".
    previous_words = tokens.words[: match.start][-1:]
    if next_word in WORDS_AFTER_PLAYER:
        return False
    return next_word.isdigit() or WORDS_BEFORE_PLAYER.isdisjoint(previous_words)
