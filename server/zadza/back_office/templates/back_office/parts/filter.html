<details class="menu filter{% if selection %} filter-active{% endif %}"{% if form.errors %} open{% endif %} x-on:click.outside="$el.open = false" x-on:keydown.escape="$el.open = false">
  <summary class="pill pill-compact">
    <span class="truncate">{{ title|capfirst }}: {{ selection|default:"All" }}</span>
    <span class="material-symbols-outlined" aria-hidden="true">expand_more</span>
  </summary>
  <div class="menu-items">
    {% for choice in choices %}
      <a href="{{ choice.query_string|iriencode }}"{% if choice.selected %} aria-current="true"{% endif %}>{{ choice.display }}</a>
    {% endfor %}
    {% block extra_items %}{% endblock %}
  </div>
</details>
