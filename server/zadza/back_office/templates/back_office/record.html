{% extends "admin/change_form.html" %}

{% block content %}
  <div class="panel">{% include "back_office/parts/facts.html" %}</div>
  {% include "back_office/parts/tables.html" %}
{% endblock %}

{% block footer %}{% endblock %}
