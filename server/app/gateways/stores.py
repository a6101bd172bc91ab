"""The receipt verifiers of the app stores that have credentials in the settings."""

import httpx

from app.gateways.apple_store import AppleVerifier
from app.gateways.google_play import GoogleVerifier
from app.gateways.store_receipts import ReceiptVerifier
from app.settings import Settings

__all__ = ["ReceiptVerifier", "create_receipt_verifiers"]


def create_receipt_verifiers(
    http_client: httpx.AsyncClient, settings: Settings
) -> dict[str, ReceiptVerifier]:
    verifiers: dict[str, ReceiptVerifier] = {}
    if settings.apple_private_key_path:
        verifiers["apple"] = AppleVerifier(http_client, settings)
    if settings.google_service_account_path:
        verifiers["google"] = GoogleVerifier(
            http_client, settings, settings.google_service_account_path
        )
    return verifiers
