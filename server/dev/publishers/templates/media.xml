{% if article.clip -%}
<media:content url="{{ base_url }}/assets/clips/{{ article.clip }}.mp4" type="video/mp4" duration="{{ clip_durations[article.clip] }}"/>
<media:thumbnail url="{{ base_url }}/assets/artwork/{{ article.artwork }}.webp"/>
{%- elif article.artwork -%}
<media:content url="{{ base_url }}/assets/artwork/{{ article.artwork }}.webp" type="image/webp"/>
{%- endif %}
