from sqlalchemy import select

from changeover.core.database import db
from changeover.scores.models import Match

SCHEDULE_ROW = {
    "tournament": "Australian Open",
    "tournament_start_date": "2027-01-18",
    "surface": "hard",
    "event_type": "mens_singles",
    "round": "R32",
    "player_a": "Jannik Sinner",
    "player_b": "Carlos Alcaraz",
    "start_time": "2027-01-27T19:30+11:00",
}
TENNIS_ABSTRACT_ROW = {
    "tourney_id": "2026-001",
    "tourney_name": "Harbour Open",
    "surface": "Clay",
    "tourney_level": "M",
    "tourney_date": "20260504",
    "winner_seed": "",
    "winner_name": "Ben Cole",
    "winner_ioc": "GER",
    "loser_seed": "",
    "loser_name": "Tom Berg",
    "score": "6-4 7-6(5)",
    "best_of": "3",
    "round": "R32",
}


def build_csv(base_row, *overrides):
    """Return a header and one row per item of `overrides`, or `base_row` alone."""
    rows = [base_row | item for item in overrides or [{}]]
    columns = list(dict.fromkeys(column for row in rows for column in row))
    lines = [columns, *([row.get(column, "") for column in columns] for row in rows)]
    return "".join(",".join(line) + "\n" for line in lines)


def list_matches():
    return db.session.scalars(select(Match).order_by(Match.pairing_key)).all()
