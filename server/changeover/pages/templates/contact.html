{% extends "layout.html" %}
{% block title %}Contact us{% endblock %}
{% block content %}
<p class="summary">Email us at {% include "contact-link.html" %}.</p>

<h2>Problems and ideas</h2>
<p>
  Use the feedback form in the app’s Settings, where you can add a screenshot. If you would like a
  reply, email us instead.
</p>

<h2>Reporting content</h2>
<p>
  Report a post, comment or profile in the app, and it goes straight to our moderators. Email us to
  report an ad or to appeal a decision under the <a href="rules">community rules</a>.
</p>

<h2>Publishers</h2>
<p>
  Changeover shows your name, headline, picture and a short excerpt, and links to your page. Email
  us to add, correct or remove your feed.
</p>

<h2>Your data</h2>
<p>
  Read our <a href="privacy">privacy policy</a>, or see how to
  <a href="account-deletion">delete your account</a>.
</p>
{% endblock %}
