{% for table in tables %}
  {% if table.rows or table.empty_text %}{% include "back_office/parts/table.html" %}{% endif %}
{% endfor %}
