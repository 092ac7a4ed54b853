{% extends "admin/base_site.html" %}

{% block content %}
  <div class="columns operation">
    <form class="panel" method="post" enctype="multipart/form-data">
      <h2 class="page-title">Choose a spreadsheet</h2>
      <p>You will see what each row does before anything is saved.</p>
      <div>{% include "back_office/parts/form.html" %}</div>
      <div class="buttons">
        <button class="pill pill-primary" type="submit">Preview</button>
        <a class="pill" href="{{ cancel_url }}">Go back</a>
      </div>
    </form>
    <section class="panel">
      <div class="section-heading">
        <h2 class="section-title">Columns</h2>
        <a class="record-link" href="?template">Download the template</a>
      </div>
      <p>A row with the name and town of an existing station changes that station. An empty cell changes nothing.</p>
      <dl class="import-columns">
        <dt>Name, Town, Address, Contact email</dt>
        <dd>Needed for a new station</dd>
        <dt>Position, or Latitude and Longitude</dt>
        <dd>Needed for a new station: -17.8292, 31.0522</dd>
        <dt>Opens, Closes</dt>
        <dd>06:00 and 22:00. The same time in both means 24 hours, as a new station has.</dd>
        <dt>Grades</dt>
        <dd>Diesel, Blend, Unleaded, or None. A new station has all three.</dd>
        <dt>Brand, Phone, Offline limit, Active</dt>
        <dd>As in the station form. Active is Yes or No.</dd>
      </dl>
    </section>
  </div>
{% endblock %}
