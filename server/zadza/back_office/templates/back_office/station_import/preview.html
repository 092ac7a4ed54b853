{% extends "admin/base_site.html" %}

{% block content %}
  <form class="panel" method="post" enctype="multipart/form-data">
    {% if counts.Error %}
      <h2 class="page-title">{{ counts.Error }} row{{ counts.Error|pluralize:" has an error,s have errors" }}</h2>
      <p>Nothing was imported. Correct the file and choose it again.</p>
    {% elif counts.New or counts.Changed %}
      <h2 class="page-title">{{ counts.New }}&nbsp;new, {{ counts.Changed }}&nbsp;changed, {{ counts.Unchanged }}&nbsp;unchanged</h2>
      <p>Nothing is saved until you import them.</p>
    {% else %}
      <h2 class="page-title">Nothing to import</h2>
      <p>Every station in the file is already up to date.</p>
    {% endif %}
    {% if ignored_headings %}<p>These columns are left out: {{ ignored_headings|join:", " }}.</p>{% endif %}
    {% if counts.Error %}
      <div>{% include "back_office/parts/form.html" %}</div>
    {% else %}
      {% csrf_token %}
      <input type="hidden" name="previewed_rows" value="{{ previewed_rows }}">
    {% endif %}
    <div class="buttons">
      {% if counts.Error %}
        <button class="pill pill-primary" type="submit">Preview</button>
      {% elif counts.New or counts.Changed %}
        <button class="pill pill-primary" type="submit">Import stations</button>
      {% endif %}
      <a class="pill" href="{{ cancel_url }}">Go back</a>
    </div>
  </form>
  <div class="import-preview">{% include "back_office/parts/table.html" %}</div>
{% endblock %}
