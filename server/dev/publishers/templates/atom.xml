<?xml version="1.0" encoding="utf-8"?>
<feed xmlns="http://www.w3.org/2005/Atom" xmlns:media="http://search.yahoo.com/mrss/">
  <id>{{ publisher.build_feed_url(base_url) }}</id>
  <title>{{ publisher.name }}</title>
  <subtitle>{{ publisher.tagline }}</subtitle>
  <author><name>{{ publisher.name }}</name></author>
  <link href="{{ publisher.build_home_url(base_url) }}"/>
  <link rel="self" href="{{ publisher.build_feed_url(base_url) }}"/>
  <icon>{{ base_url }}/assets/logos/{{ publisher.id }}.png</icon>
  <updated>{{ start_time.isoformat(timespec="seconds") }}</updated>
  {%- for article in publisher.articles %}
  <entry>
    <id>{{ publisher.build_article_url(base_url, article) }}</id>
    <title>{{ article.title }}</title>
    <link href="{{ publisher.build_article_url(base_url, article) }}"/>
    <updated>{{ article.get_publication_time(start_time).isoformat() }}</updated>
    <summary>{{ article.summary }}</summary>
    {% include "media.xml" %}
  </entry>
  {%- endfor %}
</feed>
