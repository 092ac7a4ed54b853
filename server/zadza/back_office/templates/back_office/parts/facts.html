{% load back_office %}
<dl class="facts">
  {% for label, value in facts.items %}
    <div><dt>{{ label }}</dt><dd>{{ value|remove_forbidden_link:request.user }}</dd></div>
  {% endfor %}
</dl>
