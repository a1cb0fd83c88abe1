"""Keeps one phrase index per process, and rebuilds it after any topic is written."""

from typing import NamedTuple

from flask import current_app
from sqlalchemy import func, select

from changeover.core.database import db
from changeover.topics.matching.phrases import PhraseIndex
from changeover.topics.models import Topic

EXTENSION_NAME = "phrase_index"
LOAD_BATCH_SIZE = 1000


class CacheEntry(NamedTuple):
    revision: int | None
    phrase_index: PhraseIndex


def get_phrase_index() -> PhraseIndex:
    revision = db.session.scalar(select(func.max(Topic.revision)))
    entry: CacheEntry | None = current_app.extensions.get(EXTENSION_NAME)
    if entry is None or entry.revision != revision:
        statement = select(Topic).execution_options(
            yield_per=LOAD_BATCH_SIZE, populate_existing=True
        )
        entry = CacheEntry(revision, PhraseIndex(db.session.scalars(statement)))
        current_app.extensions[EXTENSION_NAME] = entry
    return entry.phrase_index
