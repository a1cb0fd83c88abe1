from werkzeug.routing import BaseConverter

from changeover.core.schemas import SLUG_PATTERN


class SlugConverter(BaseConverter):
    """`<slug:topic_id>` in a route. Any other path segment gets 404."""

    regex = SLUG_PATTERN
