{% extends "profiles/page.html" %}

{% block title %}{% firstof notice.title texts.objection_title %}{% endblock %}

{% block header %}{% if not notice %}<h1>{{ texts.objection_title }}</h1>{% endif %}{% endblock %}

{% block form %}
  <form class="card" method="post">
    <h2>{{ description }}</h2>
    <p>{{ texts.objection_hint }}</p>
    <button class="button button-primary">{{ texts.stop }}</button>
  </form>
{% endblock %}
