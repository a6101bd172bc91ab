{% extends "base.html" %}
{% block title %}Privacy notice{% endblock %}
{% block content %}
<p>{{ entity_name }} is the controller of the personal data that the app processes, under Brazil’s LGPD (Law 13,709/2018). We do not sell your data or show ads.</p>

<h2>What we keep and why</h2>
<p>To provide the service that you signed up for:</p>
<ul>
  <li><strong>Account:</strong> name, city, e-mail or phone, and a cryptographic hash of the password.</li>
  <li><strong>Garage:</strong> bikes, plates, mileage, maintenance, photos and documents. We remove the metadata of photos.</li>
  <li><strong>Activity:</strong> bookings, reviews, points, rewards, clubs, posts and notifications.</li>
  <li><strong>Location:</strong> only with your permission and while the app is open. We keep only the places of the check-ins and trips that you save.</li>
  <li><strong>Subscription:</strong> the identifier and status of the purchase. We receive no card details.</li>
  <li><strong>Partners:</strong> the CNPJ, address and phone of the business.</li>
</ul>
<p>In our legitimate interest in a safe service, we keep reports, moderation decisions, temporary counters of sign-in attempts, and crash reports without personal data.</p>

<h2>Who sees your data</h2>
<ul>
  <li><strong>Workshops:</strong> your name, bike and plate when you book; also your level and subscription when you show your QR code.</li>
  <li><strong>Other users:</strong> your name on reviews and in clubs, and what you post there. Your check-ins and trips are private.</li>
  <li><strong>Suppliers:</strong> hosting, SMS and e-mail delivery, maps, crash reports (Sentry), and the Apple and Google stores. Some process data outside Brazil.</li>
  <li><strong>Routing, the FIPE table and AI suggestions:</strong> these receive the endpoints of a route or the details of a bike, without identifying you.</li>
</ul>

<h2>For how long</h2>
<p>While your account exists. When you delete it, your profile is hidden at once, your data is erased within 7 days and backups expire within 30. Workshops keep past services and star ratings, without identifying you.</p>

<h2>Your rights</h2>
<p>In Settings you can correct your profile, export a copy of your data and delete your account. You can also <a href="deletion?language={{ language }}">delete your account without the app</a>. Permissions can be withdrawn in your phone’s settings. You may object to processing and complain to the ANPD.</p>
{% if contact_email %}<p>Contact the data protection officer: <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>{% endif %}
{% endblock %}
