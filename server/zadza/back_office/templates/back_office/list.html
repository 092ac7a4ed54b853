{% extends "admin/change_list.html" %}
{% load admin_list admin_urls back_office unfold_list %}

{% block title %}{{ cl.opts.verbose_name_plural|capfirst }} | {{ site_title }}{% endblock %}

{% block object-tools-items %}
  {% if cl.model_admin.export and cl.result_count and perms.back_office.view_finances %}
    <a class="pill pill-compact" href="{% url cl.opts|admin_urlname:'export' %}{{ cl.get_query_string }}">Export CSV</a>
  {% endif %}
  {% if cl.model_admin.can_import and has_add_permission %}
    <a class="pill pill-compact" href="{% url cl.opts|admin_urlname:'import' %}">Import</a>
  {% endif %}
  {% if has_add_permission %}
    <a class="pill pill-primary pill-compact" href="{% url cl.opts|admin_urlname:'add' %}">{{ cl.model_admin.add_label }}</a>
  {% endif %}
{% endblock %}

{% block content %}
  <div id="changelist">
    {% if cl.model_admin.introduction %}<p>{{ cl.model_admin.introduction }}</p>{% endif %}
    {% if cl.search_fields or cl.filter_specs %}
      <div class="list-toolbar">
        {% search_form cl %}
        {% for list_filter in cl.filter_specs %}{% render_filter cl list_filter %}{% endfor %}
      </div>
    {% endif %}
    {% if cl.result_count %}
      {% unfold_result_list cl %}
      {% if cl.multi_page %}{% render_pagination cl %}{% endif %}
    {% else %}
      {% include "back_office/parts/empty_list.html" %}
    {% endif %}
  </div>
{% endblock %}

{% block footer %}{% endblock %}
