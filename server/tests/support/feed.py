from tests.factories.articles import create_article


def build_filter_headers(followed_topics=(), blocked_topics=(), blocked_sources=()):
    return {
        "X-Followed-Topic-Ids": ",".join(followed_topics),
        "X-Blocked-Topic-Ids": ",".join(blocked_topics),
        "X-Blocked-Source-Ids": ",".join(blocked_sources),
    }


def create_blocked_articles(title=None, topic_ids=(), **overrides):
    """Create one article per kind of block, and return the headers that block both."""
    article = create_article(title, topic_ids=list(topic_ids), **overrides)
    create_article(title, topic_ids=[*topic_ids, "doping"], **overrides)
    return build_filter_headers(blocked_topics=["doping"], blocked_sources=[article.source_id])


def list_titles(items):
    return [item["title"] for item in items]


def get_feed_page(client, headers=None, **query):
    response = client.get("/feed", query_string=query, headers=headers)
    assert response.status_code == 200, response.json
    return response.json


def list_feed_items(client, headers=None, cursor="", **query):
    """Follow `nextCursor` from `cursor` to the last page."""
    items = []
    while cursor is not None:
        page = get_feed_page(client, headers, cursor=cursor, **query)
        items += page["items"]
        cursor = page["nextCursor"]
    return items


def list_feed_titles(client, headers=None, **query):
    return list_titles(list_feed_items(client, headers, **query))
