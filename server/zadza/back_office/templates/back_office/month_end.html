{% extends "admin/base_site.html" %}

{% block content %}
  <div class="panel">
    <h2 class="page-title">{{ month|date:"F Y" }}{% if is_current_month %}, so far{% endif %}</h2>
    {% include "back_office/parts/facts.html" %}
    <div class="buttons">
      <a class="pill pill-compact" href="?month={{ previous_month|date:'Y-m' }}">{{ previous_month|date:"F" }}</a>
      {% if not is_current_month %}<a class="pill pill-compact" href="?month={{ next_month|date:'Y-m' }}">{{ next_month|date:"F" }}</a>{% endif %}
      <a class="pill pill-primary pill-compact" href="?month={{ month|date:'Y-m' }}&amp;csv">Download CSV</a>
    </div>
  </div>
  <div class="balances">{% include "back_office/parts/tables.html" %}</div>
{% endblock %}
