{% extends "admin/base_site.html" %}

{% block content %}
  <div class="columns operation">
    <form class="panel" method="post">
      <h2 class="page-title">{{ title }}</h2>
      <p>{{ explanation }}</p>
      {% if opened_facts %}<input type="hidden" name="opened-facts" value="{{ opened_facts }}">{% endif %}
      <div>{% block fields %}{% include "back_office/parts/form.html" %}{% endblock %}</div>
      <div class="buttons">
        <button class="pill pill-primary" type="submit">{{ title }}</button>
        <a class="pill" href="{{ cancel_url }}">Go back</a>
      </div>
    </form>
    <div class="panel">{% include "back_office/parts/facts.html" %}</div>
  </div>
{% endblock %}
