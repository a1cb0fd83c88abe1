<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ self.title() }} · Changeover</title>
    <style>
      {% include "styles.css" %}
    </style>
  </head>
  <body>
    <header>
      <svg width="42" height="28" viewBox="0 0 42 28" aria-hidden="true">
        <rect x="8" width="34" height="28" rx="8" fill="#C91D24" transform="skewX(-16)" />
        <circle cx="21" cy="14" r="8" fill="#C0E048" />
        <path d="M16 8q5 6 0 12M26 8q-5 6 0 12" fill="none" stroke="#C91D24" stroke-width="1.5" />
      </svg>
      Changeover
    </header>
    <main>
      <h1>{% block title %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </main>
    <nav>
      {% for name, label in [("privacy", "Privacy"), ("rules", "Rules"), ("contact", "Contact"), ("account-deletion", "Delete account")] %}
      <a href="{{ name }}" {% if name == page_name %}aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
  </body>
</html>
