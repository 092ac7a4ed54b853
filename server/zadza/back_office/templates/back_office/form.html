{% extends "admin/change_form.html" %}
{% load admin_urls %}

{% block form_before %}
  {% if adminform.model_admin.introduction %}<p class="mb-4">{{ adminform.model_admin.introduction }}</p>{% endif %}
{% endblock %}

{% block form_top %}
  {% for name, value in adminform.form.opened_values.items %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
{% endblock %}

{% block after_field_sets %}
  <div class="buttons">
    <button class="pill pill-primary" type="submit" name="_save">Save</button>
    <a class="pill" href="{% url opts|admin_urlname:'changelist' %}">Go back</a>
    {% if change and has_delete_permission %}
      <a class="pill pill-danger" href="{% url opts|admin_urlname:'delete' original.pk %}">{{ adminform.model_admin.delete_label }}</a>
    {% endif %}
  </div>
{% endblock %}

{% block form_after %}{% include "back_office/parts/tables.html" %}{% endblock %}

{% block nav-global-side %}{% endblock %}

{% block footer %}{% endblock %}
