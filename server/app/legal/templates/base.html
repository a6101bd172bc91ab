{% set navigation = {
  "pt-BR": {"privacy": "Privacidade", "terms": "Termos de uso", "deletion": "Excluir conta"},
  "en": {"privacy": "Privacy", "terms": "Terms of use", "deletion": "Delete account"},
} -%}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Guidão</title>
  <style>
    :root {
      color-scheme: light dark;
      --background: #f6f4ef; --surface: #fff; --text: #1a1c20; --border: #e7e4db;
      --input-border: #8a867c; --link: #a84400; --danger: #a5312c; --danger-surface: #fdecea;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --background: #121317; --surface: #1d2026; --text: #f3f1ec; --border: #2b2f38;
        --input-border: #737986; --link: #ff9a52; --danger: #ff8f88; --danger-surface: #3a1d1c;
      }
    }
    * { box-sizing: border-box; }
    body { max-width: 44rem; margin: 0 auto; padding: 1rem; background: var(--background); color: var(--text); font: 1rem/1.55 system-ui, sans-serif; }
    header { padding: 1.5rem 1rem; border-radius: 22px; background: linear-gradient(135deg, #1a1c20, #4a2c10, #8a440b); color: #fff; }
    header strong { color: #ff9a52; }
    h1 { margin: .25rem 0 0; font-size: 1.75rem; line-height: 1.2; }
    h2 { margin: 1.75rem 0 .5rem; font-size: 1.125rem; }
    ul { padding-left: 1.25rem; }
    li { margin: .4rem 0; }
    a { color: var(--link); }
    form { display: grid; gap: .75rem; margin: 1rem 0; padding: 1rem; border: 1.5px solid var(--border); border-radius: 16px; background: var(--surface); }
    form h2, form p { margin: 0; }
    label { display: grid; gap: .25rem; font-weight: 600; }
    input, button { width: 100%; min-height: 3.25rem; padding: 0 .875rem; border-radius: 12px; font: inherit; }
    input { border: 1.5px solid var(--input-border); background: none; font-weight: 400; }
    button { border: 0; background: var(--danger); color: var(--surface); font-weight: 600; cursor: pointer; }
    button.secondary { background: var(--text); }
    [role=alert] { padding: .75rem 1rem; border-radius: 16px; background: var(--danger-surface); color: var(--danger); }
    nav { display: flex; flex-wrap: wrap; column-gap: 1.25rem; margin-top: 2rem; border-top: 1px solid var(--border); }
    nav a { padding: .75rem 0; }
  </style>
</head>
<body>
  <header><strong>Guidão</strong><h1>{{ self.title() }}</h1></header>
  <main>{% block content %}{% endblock %}</main>
  <nav>
    {% for page, label in navigation[language].items() %}
    <a href="{{ page }}?language={{ language }}">{{ label }}</a>
    {% endfor %}
  </nav>
</body>
</html>
