{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#141b22" />
    <title>Zadza fuel pass</title>
    <link rel="icon" href="{% static 'transfers/mark.svg' %}" />
    <meta property="og:site_name" content="Zadza" />
    <meta property="og:type" content="website" />
    {% if status == "pending" %}
    <meta property="og:title" content="{{ sender_name }} sent you {{ litres }} of {{ grade_name }}" />
    <meta property="og:description" content="Claim it in Zadza and fill up at any partner station." />
    {% else %}
    <meta property="og:title" content="Zadza fuel pass" />
    <meta property="og:description" content="This link can’t be claimed." />
    {% endif %}
    <meta property="og:image" content="{{ public_url }}{% static 'transfers/preview.png' %}" />
    <meta property="og:image:width" content="1200" />
    <meta property="og:image:height" content="630" />
    <style>{% include "transfers/claim.css" %}</style>
  </head>
  <body>
    <header><img src="{% static 'transfers/mark.svg' %}" alt="" width="36" height="36" />Zadza</header>
    <main>
      {% if status == "pending" %}
      <h1>{{ sender_name }} sent you fuel</h1>
      <section class="pass {{ grade }}">
        <p class="grade">{{ grade_name }}</p>
        <p class="litres">{{ litres }}</p>
        <p class="expiry">Claim by {{ expires_at|date:"j F, H:i" }}</p>
      </section>
      <a class="button primary" href="{{ app_url }}">Open in Zadza</a>
      <h2>New to Zadza?</h2>
      <ol>
        <li>Get the free app.</li>
        {% if to_phone_ending %}
        <li>Sign in with your number ending in {{ to_phone_ending }}.</li>
        <li>Accept the fuel in Passes, and fill up at any partner station.</li>
        {% else %}
        <li>Come back and tap this link again.</li>
        <li>Accept the fuel, and fill up at any partner station.</li>
        {% endif %}
      </ol>
      {% elif status == "claimed" %}
      <h1>This fuel has been claimed</h1>
      <p>A link works only once. If you claimed it, the pass is in your Zadza app.</p>
      {% elif status == "declined" %}
      <h1>This fuel was declined</h1>
      <p>It went back to the sender. Ask them to send it again.</p>
      {% elif status == "cancelled" %}
      <h1>This transfer was cancelled</h1>
      <p>The sender took the fuel back. Ask them for a new link.</p>
      {% elif status == "expired" %}
      <h1>This link has expired</h1>
      <p>The fuel wasn’t claimed in time and went back to the sender. Ask them for a new link.</p>
      {% else %}
      <h1>This link doesn’t work</h1>
      <p>Part of it may be missing. Ask the sender to share it again.</p>
      {% endif %}
      <nav aria-label="Get the app">
        {% if play_store_url %}<a class="button" href="{{ play_store_url }}" rel="noreferrer">Get it for Android</a>{% endif %}
        {% if app_store_url %}<a class="button" href="{{ app_store_url }}" rel="noreferrer">Get it for iPhone</a>{% endif %}
      </nav>
    </main>
  </body>
</html>
