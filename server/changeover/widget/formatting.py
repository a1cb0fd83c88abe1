"""Converts a match or an article to its widget row."""

from datetime import datetime, timedelta

from changeover.articles.schemas import ArticleSchema
from changeover.scores.enums import MatchStatus, Side
from changeover.scores.schemas import MatchPlayerSchema, MatchSchema
from changeover.widget.schemas import (
    WidgetHeadlineSchema,
    WidgetMatchSchema,
    WidgetSetSchema,
    WidgetSideSchema,
)

MAX_LIVE_DATA_AGE = timedelta(minutes=2)
DELAYED_LABEL = "DELAYED"
LABELS_BY_STATUS = {
    MatchStatus.SCHEDULED: "NEXT",
    MatchStatus.LIVE: "LIVE",
    MatchStatus.SUSPENDED: "SUSPENDED",
}
REGIONAL_INDICATOR_OFFSET = ord("\N{REGIONAL INDICATOR SYMBOL LETTER A}") - ord("A")


def format_headline(article: ArticleSchema) -> WidgetHeadlineSchema:
    return WidgetHeadlineSchema(
        id=article.id,
        deep_link=f"changeover://article/{article.id}",
        title=article.title,
        source_name=article.source.name,
    )


def remove_score(match: MatchSchema) -> MatchSchema:
    return match.model_copy(update={"sets": [], "set_winners": [], "server": Side.NONE})


def format_match(match: MatchSchema, now: datetime) -> WidgetMatchSchema:
    is_live = match.status is MatchStatus.LIVE
    is_delayed = is_live and now - match.updated_at > MAX_LIVE_DATA_AGE
    return WidgetMatchSchema(
        id=match.id,
        deep_link=f"changeover://match/{match.id}",
        status_label=DELAYED_LABEL if is_delayed else LABELS_BY_STATUS[match.status],
        is_live=is_live,
        caption=f"{match.tournament.name} · {match.round}",
        start_time=match.start_time if match.status is MatchStatus.SCHEDULED else None,
        start_time_type=match.start_time_type,
        sides=[format_side(match, Side.A), format_side(match, Side.B)],
    )


def format_side(match: MatchSchema, side: Side) -> WidgetSideSchema:
    entrant = match.side_a if side is Side.A else match.side_b
    cells = [
        WidgetSetSchema(
            games=score.a if side is Side.A else score.b,
            tiebreak=score.tiebreak if winner is side.opponent else None,
            is_lost=winner is side.opponent,
        )
        for score, winner in zip(match.sets, match.set_winners, strict=True)
    ]
    return WidgetSideSchema(
        name=format_names(entrant.players),
        flag=format_flag(entrant.players),
        seed=entrant.seed,
        is_serving=match.status is MatchStatus.LIVE and match.server is side,
        sets=cells,
    )


def format_names(players: list[MatchPlayerSchema]) -> str:
    """Return "J. Sinner" for a singles player and "Errani / Paolini" for a pair."""
    if len(players) > 1:
        return " / ".join(player.short_name for player in players)
    surname = players[0].short_name
    given_name = players[0].name.removesuffix(surname).removeprefix(f"{surname} ")
    return f"{given_name[0]}. {surname}" if given_name else surname


def format_flag(players: list[MatchPlayerSchema]) -> str | None:
    country = players[0].country
    if country is None or any(player.country != country for player in players):
        return None
    return "".join(chr(ord(letter) + REGIONAL_INDICATOR_OFFSET) for letter in country)
