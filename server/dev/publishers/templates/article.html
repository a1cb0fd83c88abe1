{% extends "home.html" %}
{% block title %}{{ article.title }} | {{ publisher.name }}{% endblock %}
{% block content %}
{% set published_at = article.get_publication_time(start_time) %}
<article>
  <h1>{{ article.title }}</h1>
  <time datetime="{{ published_at.isoformat() }}">
    {{ published_at.day }} {{ published_at.strftime("%B %Y, %H:%M UTC") }}
  </time>
  {% if article.clip %}
  <video src="/assets/clips/{{ article.clip }}.mp4" poster="/assets/artwork/{{ article.artwork }}.webp" controls playsinline></video>
  {% elif article.artwork %}
  <img src="/assets/artwork/{{ article.artwork }}.webp" alt="" />
  {% endif %}
  <p><strong>{{ article.summary }}</strong></p>
  {% for paragraph in article.paragraphs %}
  <p>{{ paragraph }}</p>
  {% endfor %}
</article>
{% endblock %}
