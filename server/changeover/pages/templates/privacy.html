{% extends "layout.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<p class="summary">
  You can read news, watch videos and follow scores without an account. Changeover has no
  analytics and no advertising trackers, and we don’t sell your data.
</p>

<h2>When you read without an account</h2>
<p>
  Your follows and blocks are saved on your phone. The app sends them with its requests so that we
  can sort and filter your news. We don’t store them, unless you turn on notifications.
</p>

<h2>When you sign in</h2>
<ul>
  <li><strong>Your email address</strong> is used to send sign-in codes. Other members never see it.</li>
  <li><strong>Your follows, blocks and notification choices</strong> are stored so that all your phones agree.</li>
  <li><strong>Your profile, posts and comments</strong> are public, with their photos, your reputation and your badges.</li>
  <li><strong>Your votes, tags and reports</strong> are stored with your account. Other members see only totals, and moderators read reports.</li>
</ul>

<h2>When you choose to use them</h2>
<ul>
  <li>
    <strong>Notifications.</strong> We store a push address, a random ID, your time zone and your
    spoiler setting. If you are signed out, we also store the players you follow and your
    notification choices. Turning notifications off deletes this registration.
  </li>
  <li>
    <strong>Location.</strong> Your approximate location sets the time zone and region for scores.
    It never leaves your phone.
  </li>
  <li>
    <strong>Photos.</strong> We remove location and camera details from every upload. A photo that
    you upload but never use is deleted after 7 days.
  </li>
  <li>
    <strong>Feedback.</strong> We store your message, your app version and any screenshot, with your
    account if you are signed in. It is never public.
  </li>
  <li>
    <strong>Removing ads.</strong> Apple or Google takes the payment. We store the transaction’s ID
    and status, and never see your payment details.
  </li>
</ul>

<h2>Keeping the service safe</h2>
<p>
  Everything between the app and our server is encrypted. Our server sees your IP address, as any
  website does. To limit abuse, we count some requests under a scrambled form of your IP address,
  email address or account ID, and delete those counts after about a day.
</p>

<h2>Other companies</h2>
<p>
  Articles, their pictures and videos load from their publishers and from video sites such as
  YouTube, whose own privacy policies apply. Our email provider delivers sign-in codes, and your
  phone’s push service delivers notifications.
</p>

<h2>Your choices</h2>
<p>
  We keep your account’s data until you delete it. In the app you can export a copy from Settings,
  edit your profile, or <a href="account-deletion">delete your account</a>. For any other question
  or request about your data, write to {% include "contact-link.html" %}.
</p>
{% endblock %}
