<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{{ publisher.name }}{% endblock %}</title>
    <link rel="icon" href="/assets/logos/{{ publisher.id }}.png" />
    <style>
      :root { --brand: {{ publisher.color }}; }
      body { margin: 0; background: #fff; color: #1b1b1f; font: 18px/1.55 Georgia, serif; }
      header, h2, time, footer, li { font-family: system-ui, sans-serif; }
      header { border-bottom: 3px solid var(--brand); }
      header a, main, footer { max-width: 640px; margin: 0 auto; padding: 12px 20px; }
      header a { display: flex; align-items: center; gap: 12px; line-height: 1.25; }
      header img { border-radius: 8px; }
      a { color: inherit; text-decoration: none; }
      h1 { margin: 12px 0 8px; font-size: 28px; line-height: 1.2; }
      h2 { margin: 28px 0 0; color: var(--brand); font-size: 14px; text-transform: uppercase; }
      small, time, footer { display: block; color: #5c5c66; font-size: 13px; }
      article img, article video { display: block; width: 100%; margin-top: 16px; }
      ul { margin: 0; padding: 0; list-style: none; }
      li a { display: block; padding: 12px 0; border-bottom: 1px solid #e2e2e6; font-size: 16px; }
    </style>
  </head>
  <body>
    <header>
      <a href="{{ publisher.build_home_url(base_url) }}">
        <img src="/assets/logos/{{ publisher.id }}.png" alt="" width="40" height="40" />
        <span><strong>{{ publisher.name }}</strong><small>{{ publisher.tagline }}</small></span>
      </a>
    </header>
    <main>
      {% block content %}{% endblock %}
      <h2>Latest from {{ publisher.name }}</h2>
      <ul>
        {% for item in publisher.articles if item is not sameas article %}
        <li><a href="{{ publisher.build_article_url(base_url, item) }}">{{ item.title }}</a></li>
        {% endfor %}
      </ul>
    </main>
    <footer>{{ publisher.name }} is a fictional publisher. Its reports and results are invented.</footer>
  </body>
</html>
