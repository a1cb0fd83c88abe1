"""Assigns the matches of one knockout event to the slots of its bracket."""

import itertools
import uuid
from collections.abc import Iterator, Mapping

from changeover.scores.enums import MatchRound
from changeover.scores.rules.match_state import MatchState
from changeover.scores.rules.rounds import NEXT_ROUNDS, SLOT_COUNTS_BY_ROUND


class Bracket:
    """A match's slot is its `draw_index`, or else follows from the matches that share its players.

    The parent of a match is the match of the next round in which one of its sides plays.
    """

    def __init__(self, matches: Mapping[uuid.UUID, MatchState]) -> None:
        self.is_provisional = False
        self._matches = matches
        self._indexes: dict[uuid.UUID, int] = {}
        self._slots: dict[MatchRound, dict[int, uuid.UUID]] = {
            match_round: {} for match_round in SLOT_COUNTS_BY_ROUND
        }
        self._entries = {
            (match.round, side): (match_id, side_index)
            for match_id, match in matches.items()
            for side_index, side in enumerate(list_sides(match))
        }
        for match_id, match in matches.items():
            if match.draw_index is not None:
                self._assign_slot(match_id, match.draw_index)
        for match_round in SLOT_COUNTS_BY_ROUND:
            self._assign_parent_slots(match_round)
        for match_round in reversed(SLOT_COUNTS_BY_ROUND):
            self._assign_child_slots(match_round)
            self._assign_free_slots(match_round)

    def list_rounds(self) -> list[MatchRound]:
        """Return the rounds from the first that has a match to the final."""
        return list(itertools.dropwhile(lambda item: not self._slots[item], self._slots))

    def list_slots(self, match_round: MatchRound) -> list[uuid.UUID | None]:
        slots = self._slots[match_round]
        slot_count = max(SLOT_COUNTS_BY_ROUND[match_round], len(slots))
        return [slots.get(index) for index in range(slot_count)]

    def _assign_slot(self, match_id: uuid.UUID, *candidate_indexes: int) -> None:
        """Use the first free candidate, unless the match already has a slot."""
        slots = self._slots[self._matches[match_id].round]
        for index in candidate_indexes:
            if match_id not in self._indexes and index not in slots:
                slots[index] = match_id
                self._indexes[match_id] = index

    def _find_parent(self, match_id: uuid.UUID) -> tuple[uuid.UUID, int] | None:
        """Return the parent's id and the index of its side (0 or 1) that this match supplies."""
        match = self._matches[match_id]
        next_round = NEXT_ROUNDS.get(match.round)
        for side in list_sides(match):
            if next_round and (entry := self._entries.get((next_round, side))):
                return entry
        return None

    def _iterate_unassigned(self, match_round: MatchRound) -> Iterator[uuid.UUID]:
        for match_id, match in self._matches.items():
            if match.round is match_round and match_id not in self._indexes:
                yield match_id

    def _assign_parent_slots(self, match_round: MatchRound) -> None:
        for index, match_id in self._slots[match_round].items():
            if parent := self._find_parent(match_id):
                self._assign_slot(parent[0], index // 2)

    def _assign_child_slots(self, match_round: MatchRound) -> None:
        for match_id in self._iterate_unassigned(match_round):
            if parent := self._find_parent(match_id):
                parent_id, side_index = parent
                index = 2 * self._indexes[parent_id]
                if index < SLOT_COUNTS_BY_ROUND[match_round]:
                    self._assign_slot(match_id, index + side_index, index + 1 - side_index)

    def _assign_free_slots(self, match_round: MatchRound) -> None:
        """Prefer a slot that leads to no known match. A full round grows, so no match is lost."""
        next_round = NEXT_ROUNDS.get(match_round)
        parent_slots = self._slots[next_round] if next_round else {}
        indexes = sorted(
            range(SLOT_COUNTS_BY_ROUND[match_round]), key=lambda index: index // 2 in parent_slots
        )
        for match_id in self._iterate_unassigned(match_round):
            self._assign_slot(match_id, *indexes, len(self._slots[match_round]))
            self.is_provisional |= match_round is not MatchRound.FINAL


def list_sides(match: MatchState) -> list[frozenset[str]]:
    return [frozenset(match.player_a_ids), frozenset(match.player_b_ids)]
