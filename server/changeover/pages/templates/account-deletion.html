{% extends "layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p class="summary">
  Deleting your Changeover account in the app takes effect at once and can’t be undone. If you want
  a copy of your data, export it from Settings first.
</p>

<h2>In the app</h2>
<ol>
  <li>Tap your avatar to open your profile.</li>
  <li>Tap <strong>Delete my account and data</strong>.</li>
  <li>Choose whether to erase your posts and comments too, then confirm.</li>
</ol>

<h2>Without the app</h2>
<p>
  Email {% include "contact-link.html" %} from the address that you sign in with, and tell us
  whether to erase your posts and comments too. We will reply to confirm that it’s you, and delete
  the account within 30 days.
</p>

<h2>What is deleted</h2>
<ul>
  <li>Your email address, name, avatar, reputation and badges</li>
  <li>Your follows, blocks and notification settings</li>
  <li>Your votes, feedback and unused uploads</li>
  <li>Your sign-in on every phone</li>
</ul>

<h2>What stays, with no link to you</h2>
<ul>
  <li>Your posts, their photos and your comments, shown as “[deleted user]”, unless you erase them</li>
  <li>The totals of closed polls, accepted tags, and reports that you sent to moderators</li>
  <li>The record of an ad-removal purchase, so that you can still restore it</li>
</ul>
{% endblock %}
