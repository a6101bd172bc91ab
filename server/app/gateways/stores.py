import httpx

from app.settings import Settings


class ReceiptVerifier:
    pass


def create_receipt_verifiers(
    http_client: httpx.AsyncClient, settings: Settings
) -> dict[str, ReceiptVerifier]:
    return {}
