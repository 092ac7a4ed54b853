{# Leaves out the first breadcrumb, which names a Django app. #}
{% for part in parts %}
  {% if not forloop.first or forloop.last %}
    {% if forloop.last %}
      <span class="min-w-0 truncate">{{ part.title|capfirst }}</span>
    {% else %}
      <a href="{{ part.link }}" class="min-w-0 truncate">{{ part.title|capfirst }}</a>
      <span class="material-symbols-outlined mx-2" aria-hidden="true">chevron_right</span>
    {% endif %}
  {% endif %}
{% endfor %}
