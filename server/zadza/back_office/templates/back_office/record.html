{% extends "back_office/form.html" %}
{% load admin_urls %}

{% block content %}
  <div class="panel">
    {% include "back_office/parts/facts.html" %}
    {% if has_delete_permission %}
      <div class="buttons">
        <a class="pill" href="{% url opts|admin_urlname:'delete' original.pk %}">{{ adminform.model_admin.delete_label }}</a>
      </div>
    {% endif %}
  </div>
  {% include "back_office/parts/tables.html" %}
{% endblock %}
