from collections.abc import Sequence

from sqlalchemy import func, select

from changeover.core.database import db
from changeover.sources.models import Source


def list_sources() -> Sequence[Source]:
    return db.session.scalars(select(Source).order_by(func.lower(Source.name))).all()
