{# The header's left side. It names a list as the sidebar does. #}
<div class="page-heading">
  <button class="icon-button" type="button" aria-label="Menu" x-on:click="
    matchMedia('(min-width: 80rem)').matches ? sidebarDesktopOpen = !sidebarDesktopOpen : sidebarMobileOpen = true">
    <span class="material-symbols-outlined" aria-hidden="true">menu</span>
  </button>
  {% if cl.model_admin.list_title %}
    <h1>{{ cl.model_admin.list_title }}</h1>
  {% elif opts %}
    {% for group in sidebar_navigation %}
      {% for item in group.items %}
        {% if item.active and cl %}
          <h1>{{ item.title }}</h1>
        {% elif item.active %}
          <a href="{{ item.link }}">
            <span class="material-symbols-outlined" aria-hidden="true">arrow_back</span>
            <span class="list-title">{{ item.title }}</span>
          </a>
          <h1>{% firstof subtitle title %}</h1>
        {% endif %}
      {% endfor %}
    {% endfor %}
  {% else %}
    <h1>{{ title }}</h1>
  {% endif %}
</div>
