<form class="sidebar-search" method="post" action="{% url 'admin:search' %}" role="search">
  {% csrf_token %}
  <span class="material-symbols-outlined" aria-hidden="true">search</span>
  <input type="search" name="query" value="{{ query }}" maxlength="100" autocomplete="off" required
    placeholder="Name, phone or reference" aria-label="Search by name, phone, short code or payment reference">
</form>
