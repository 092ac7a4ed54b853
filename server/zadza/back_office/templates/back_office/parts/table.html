{% load back_office %}
<section class="panel" aria-label="{{ table.title }}">
  <div class="section-heading">
    <h2 class="section-title">{{ table.title }}</h2>
    {% if table.rows and table.list_url %}<a class="record-link" href="{{ table.list_url }}">See all</a>{% endif %}
  </div>
  {% if table.rows %}
    <div class="records" tabindex="0">
      <table>
        <thead>
          <tr>{% for header in table.headers %}<th scope="col">{{ header }}</th>{% endfor %}</tr>
        </thead>
        <tbody>
          {% for row in table.labelled_rows %}
            <tr>
              {% for header, cell in row %}
                <td data-label="{{ header }}"{% if cell == "–" %} class="empty-value"{% endif %}>{{ cell|remove_forbidden_link:request.user }}</td>
              {% endfor %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    <p>{{ table.empty_text }}</p>
  {% endif %}
</section>
