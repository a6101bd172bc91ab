"""Clients of external services. A client is None when its service is not configured."""

from dataclasses import dataclass

import httpx

from app.gateways.fipe import FipeClient
from app.gateways.language_model import LanguageModelClient
from app.gateways.mail import Mailer, SmtpMailer
from app.gateways.routing import RoutingClient
from app.gateways.sms import SmsClient
from app.gateways.stores import ReceiptVerifier, create_receipt_verifiers
from app.settings import Settings


@dataclass(frozen=True)
class Gateways:
    http_client: httpx.AsyncClient
    fipe: FipeClient
    sms: SmsClient | None
    mailer: Mailer | None
    routing: RoutingClient | None
    language_model: LanguageModelClient | None
    # Keyed by store name; holds only the configured stores.
    receipt_verifiers: dict[str, ReceiptVerifier]


def create_gateways(
    settings: Settings, transport: httpx.AsyncBaseTransport | None = None
) -> Gateways:
    http_client = httpx.AsyncClient(transport=transport, timeout=10)
    return Gateways(
        http_client=http_client,
        fipe=FipeClient(http_client, settings),
        sms=SmsClient(http_client, settings) if settings.kannel_url else None,
        mailer=SmtpMailer(settings) if settings.smtp_host else None,
        routing=RoutingClient(http_client, settings) if settings.valhalla_url else None,
        language_model=LanguageModelClient(http_client, settings)
        if settings.language_model_url
        else None,
        receipt_verifiers=create_receipt_verifiers(http_client, settings),
    )
