"""The public HTML pages that the app stores require."""

from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from app.schemas.account import Language
from app.settings import Settings

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
}

_environment = Environment(
    loader=PackageLoader(__name__), autoescape=True, undefined=StrictUndefined
)


def render_page(
    settings: Settings, name: str, language: Language, status_code: int = 200, **values: Any
) -> HTMLResponse:
    html = _environment.get_template(f"{language}/{name}.html").render(
        language=language,
        entity_name=settings.legal_entity_name,
        contact_email=settings.privacy_contact_email,
        **values,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)
