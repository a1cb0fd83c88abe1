import enum


class TournamentTour(enum.StrEnum):
    MEN = "men"
    WOMEN = "women"
    MIXED = "mixed"


class TournamentCategory(enum.StrEnum):
    """In order of importance."""

    GRAND_SLAM = "grand_slam"
    OLYMPICS = "olympics"
    FINALS = "finals"
    TOUR_1000 = "tour_1000"
    TEAM = "team"
    TOUR_500 = "tour_500"
    TOUR_250 = "tour_250"
    # A main-tour event whose level is unknown.
    TOUR = "tour"
    CHALLENGER = "challenger"
    ITF = "itf"
    OTHER = "other"


class TournamentStatus(enum.StrEnum):
    UPCOMING = "upcoming"
    LIVE = "live"
    FINISHED = "finished"


class MatchEventType(enum.StrEnum):
    MENS_SINGLES = "mens_singles"
    WOMENS_SINGLES = "womens_singles"
    MENS_DOUBLES = "mens_doubles"
    WOMENS_DOUBLES = "womens_doubles"
    MIXED_DOUBLES = "mixed_doubles"

    @property
    def is_singles(self) -> bool:
        return self in (MatchEventType.MENS_SINGLES, MatchEventType.WOMENS_SINGLES)

    @property
    def tour(self) -> TournamentTour:
        if self is MatchEventType.MIXED_DOUBLES:
            return TournamentTour.MIXED
        is_mens_event = self in (MatchEventType.MENS_SINGLES, MatchEventType.MENS_DOUBLES)
        return TournamentTour.MEN if is_mens_event else TournamentTour.WOMEN


class MatchRound(enum.StrEnum):
    """In order of play."""

    QUALIFYING_1 = "Q1"
    QUALIFYING_2 = "Q2"
    QUALIFYING_3 = "Q3"
    QUALIFYING_4 = "Q4"
    ROUND_ROBIN = "RR"
    ROUND_OF_128 = "R128"
    ROUND_OF_64 = "R64"
    ROUND_OF_32 = "R32"
    ROUND_OF_16 = "R16"
    QUARTERFINAL = "QF"
    SEMIFINAL = "SF"
    THIRD_PLACE = "BR"
    FINAL = "F"


class MatchStatus(enum.StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    SUSPENDED = "suspended"
    FINISHED = "finished"
    RETIRED = "retired"
    WALKOVER = "walkover"


IN_PLAY_STATUSES = (MatchStatus.LIVE, MatchStatus.SUSPENDED)
FINAL_STATUSES = (MatchStatus.FINISHED, MatchStatus.RETIRED, MatchStatus.WALKOVER)


class Side(enum.StrEnum):
    A = "a"
    B = "b"
    NONE = "none"

    @property
    def opponent(self) -> "Side":
        return {Side.A: Side.B, Side.B: Side.A}.get(self, Side.NONE)


class StartTimeType(enum.StrEnum):
    """With `date_only`, the start time is 12:00 UTC and only its UTC date has meaning."""

    EXACT = "exact"
    NOT_BEFORE = "not_before"
    DATE_ONLY = "date_only"


class ScoringFormat(enum.StrEnum):
    STANDARD = "standard"
    GRAND_SLAM = "grand_slam"
    ADVANTAGE_FINAL_SET = "advantage_final_set"
    MATCH_TIEBREAK = "match_tiebreak"
    NO_AD_MATCH_TIEBREAK = "no_ad_match_tiebreak"
    SHORT_SETS = "short_sets"


class PointLabelType(enum.StrEnum):
    """In ascending order of importance."""

    BREAK_POINT = "break_point"
    SET_POINT = "set_point"
    MATCH_POINT = "match_point"


class UpsertOutcome(enum.StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REJECTED = "rejected"
