from changeover.core.database import db
from changeover.core.text import build_slug
from changeover.sources.models import Source, SourceKind


def create_source(name="Baseline Daily", **overrides):
    source_id = build_slug(name)
    defaults = {
        "id": source_id,
        "kind": SourceKind.WEB,
        "feed_url": f"https://{source_id}.example/feed",
    }
    source = Source(name=name, **defaults | overrides)
    db.session.add(source)
    db.session.flush()
    return source
