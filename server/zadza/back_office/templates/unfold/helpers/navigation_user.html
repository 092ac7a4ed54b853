{# Unfold's own account menu cannot be opened with a keyboard. #}
<details class="menu account-menu" x-on:click.outside="$el.open = false" x-on:keydown.escape="$el.open = false">
  <summary>
    <span class="material-symbols-outlined" aria-hidden="true">account_circle</span>
    <span class="grow truncate">{{ user.get_full_name|default:user.get_username }}</span>
    <span class="material-symbols-outlined" aria-hidden="true">unfold_more</span>
  </summary>
  <div class="menu-items">
    <button type="button" x-on:click="switchTheme('light')" x-bind:aria-current="adminTheme == 'light'">Light theme</button>
    <button type="button" x-on:click="switchTheme('dark')" x-bind:aria-current="adminTheme == 'dark'">Dark theme</button>
    <button type="button" x-on:click="switchTheme('auto')" x-bind:aria-current="adminTheme == 'auto'">System theme</button>
    <hr>
    <a href="{% url 'admin:password_change' %}">Change password</a>
    <form method="post" action="{% url 'admin:logout' %}">
      {% csrf_token %}
      <button type="submit">Sign out</button>
    </form>
  </div>
</details>
