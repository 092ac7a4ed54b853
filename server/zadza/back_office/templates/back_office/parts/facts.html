<dl class="facts">
  {% for label, value in facts.items %}
    <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
  {% endfor %}
</dl>
