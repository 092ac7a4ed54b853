{% extends "admin/base_site.html" %}

{% block content %}
  {% if table.rows %}
    {% if is_truncated %}<p class="panel needs-attention">More records match than these {{ table.rows|length }}. Search for a full name, a mobile number or a reference.</p>{% endif %}
    {% include "back_office/parts/table.html" %}
  {% else %}
    <div class="panel empty-state">
      <span class="material-symbols-outlined" aria-hidden="true">search</span>
      <h2 class="page-title">{% if query %}Nothing matches “{{ query }}”{% else %}Search{% endif %}</h2>
      <p>Enter a name, a whole mobile or wallet number, a pass’s current 10-character code, or a payment reference from Zadza or the provider.</p>
      {% include "unfold/helpers/search.html" %}
    </div>
  {% endif %}
{% endblock %}
