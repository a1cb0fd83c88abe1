{% extends "layout.html" %}
{% block title %}Community rules{% endblock %}
{% block content %}
<p class="summary">
  Argue about the tennis as much as you like. Treat fans, players and officials with respect.
</p>

<h2>The rules</h2>
<p>They cover posts, polls, comments, photos, tags, names and avatars.</p>
<ol>
  <li><strong>No abuse.</strong> Don’t insult, harass or threaten anyone.</li>
  <li><strong>No hate.</strong> Don’t attack people for their race, nationality, religion, gender, sexuality or disability.</li>
  <li><strong>Nothing sexual, violent or illegal.</strong> We have no tolerance for content that exploits or endangers children.</li>
  <li><strong>No spam.</strong> That includes ads, betting promotions, ticket resale and pirate streams.</li>
  <li><strong>Be yourself.</strong> Don’t pose as a player, a moderator or another fan, or pass off a rumour as fact.</li>
  <li><strong>Share only what is yours to share.</strong> Respect copyright and other people’s private information.</li>
  <li><strong>Play fair.</strong> Don’t use extra accounts to sway votes, tags, reports or reputation.</li>
</ol>

<h2>If someone breaks them</h2>
<p>
  Report the post, comment or profile. Its author isn’t told who reported it. A post or comment with
  three reports is hidden until a moderator has looked at it. You can also block a member to stop
  seeing their posts and comments.
</p>

<h2>What moderators can do</h2>
<p>
  Moderators can hide a post or comment, reset a name or avatar, and suspend a member from taking
  part. Hidden content costs its author 10 reputation points, which come back if it is restored.
</p>
<p>Think we made the wrong call? Write to {% include "contact-link.html" %}.</p>
{% endblock %}
