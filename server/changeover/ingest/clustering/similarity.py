"""Estimates the probability that two articles cover one story.

The weights are the coefficients of a logistic model: see docs/clustering.md.
"""

import math
from datetime import timedelta
from typing import NamedTuple

from changeover.ingest.clustering.features import Features
from changeover.ingest.clustering.genres import Genre
from changeover.ingest.clustering.rules import has_conflict, has_different_tournaments
from changeover.ingest.clustering.vectors import compute_cosine


class Weights(NamedTuple):
    bias: float
    words: float
    players: float
    time: float


WEIGHTS_BY_GENRES = {
    (Genre.PREVIEW, Genre.PREVIEW): Weights(bias=-5.8, words=1.5, players=9.5, time=-0.5),
    (Genre.REPORT, Genre.REPORT): Weights(bias=-2.6, words=6.6, players=7.1, time=-1.4),
    (Genre.REPORT, Genre.NEWS): Weights(bias=-5.3, words=4.0, players=5.1, time=-0.55),
    (Genre.REPORT, Genre.COMMENTARY): Weights(bias=-6.4, words=4.0, players=5.1, time=-0.55),
}
WEIGHTS_BY_GENRES |= {(second, first): row for (first, second), row in WEIGHTS_BY_GENRES.items()}
# For news and commentary, where the same players occur in many stories at once.
DEFAULT_WEIGHTS = Weights(bias=-7.75, words=8.5, players=6.5, time=-0.4)
COMMON_EVENT_TYPE_WEIGHT = 2.7
SAME_SPEAKER_WEIGHT = 1.5
# Replaces the player term, which is 0 if either article names no player.
MISSING_PLAYERS_WEIGHT = 3.6
DIFFERENT_TOURNAMENTS_WEIGHT = -0.8
SECONDS_PER_HOUR = 3600


def compute_similarity(first: Features, second: Features, interval: timedelta) -> float:
    """Return a value from 0 to 1 for two articles published `interval` apart."""
    if has_conflict(first.subject, second.subject):
        return 0
    weights = WEIGHTS_BY_GENRES.get((first.subject.genre, second.subject.genre), DEFAULT_WEIGHTS)
    log_odds = (
        weights.bias
        + weights.words * compute_cosine(first.word_vector, second.word_vector)
        + weights.time * math.sqrt(interval.total_seconds() / SECONDS_PER_HOUR)
    )
    if first.player_vector.weights and second.player_vector.weights:
        log_odds += weights.players * compute_cosine(first.player_vector, second.player_vector)
    else:
        log_odds += MISSING_PLAYERS_WEIGHT
    if not first.event_types.isdisjoint(second.event_types):
        log_odds += COMMON_EVENT_TYPE_WEIGHT
    if first.speaker_id and first.speaker_id == second.speaker_id:
        log_odds += SAME_SPEAKER_WEIGHT
    if has_different_tournaments(first.subject, second.subject):
        log_odds += DIFFERENT_TOURNAMENTS_WEIGHT
    return 1 / (1 + math.exp(-log_odds))
