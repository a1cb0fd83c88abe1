<?xml version="1.0" encoding="utf-8"?>
<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/">
  <channel>
    <title>{{ publisher.name }}</title>
    <link>{{ publisher.build_home_url(base_url) }}</link>
    <description>{{ publisher.tagline }}</description>
    <image>
      <url>{{ base_url }}/assets/logos/{{ publisher.id }}.png</url>
      <title>{{ publisher.name }}</title>
      <link>{{ publisher.build_home_url(base_url) }}</link>
    </image>
    {%- for article in publisher.articles %}
    <item>
      <title>{{ article.title }}</title>
      <link>{{ publisher.build_article_url(base_url, article) }}</link>
      <guid>{{ publisher.build_article_url(base_url, article) }}</guid>
      <pubDate>{{ article.get_publication_time(start_time) | http_date }}</pubDate>
      <description>{{ article.summary }}</description>
      {% include "media.xml" %}
    </item>
    {%- endfor %}
  </channel>
</rss>
