import itertools

from changeover.scores.enums import MatchRound

# The rounds of a knockout bracket, in order of play.
SLOT_COUNTS_BY_ROUND = {
    MatchRound.ROUND_OF_128: 64,
    MatchRound.ROUND_OF_64: 32,
    MatchRound.ROUND_OF_32: 16,
    MatchRound.ROUND_OF_16: 8,
    MatchRound.QUARTERFINAL: 4,
    MatchRound.SEMIFINAL: 2,
    MatchRound.FINAL: 1,
}
NEXT_ROUNDS = dict(itertools.pairwise(SLOT_COUNTS_BY_ROUND))
ROUND_NAMES = {
    MatchRound.QUALIFYING_1: "Qualifying round 1",
    MatchRound.QUALIFYING_2: "Qualifying round 2",
    MatchRound.QUALIFYING_3: "Qualifying round 3",
    MatchRound.QUALIFYING_4: "Qualifying round 4",
    MatchRound.ROUND_ROBIN: "Round robin",
    MatchRound.ROUND_OF_128: "Round of 128",
    MatchRound.ROUND_OF_64: "Round of 64",
    MatchRound.ROUND_OF_32: "Round of 32",
    MatchRound.ROUND_OF_16: "Round of 16",
    MatchRound.QUARTERFINAL: "Quarterfinal",
    MatchRound.SEMIFINAL: "Semifinal",
    MatchRound.THIRD_PLACE: "Third-place match",
    MatchRound.FINAL: "Final",
}
