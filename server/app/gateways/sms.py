"""Client of the sendsms interface of a Kannel gateway."""

import httpx
import structlog

from app.errors import DomainError
from app.settings import Settings

logger = structlog.get_logger()


class SmsUnavailableError(DomainError):
    code = "sms_unavailable"
    status_code = 503


class SmsClient:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._url = f"{(settings.kannel_url or '').rstrip('/')}/cgi-bin/sendsms"
        self._account_params = {
            "username": settings.kannel_username,
            "password": settings.kannel_password.get_secret_value(),
        }
        if settings.kannel_sender:
            self._account_params["from"] = settings.kannel_sender

    async def send_text(self, phone: str, text: str) -> None:
        """Submit text, of at most 160 ASCII characters. Acceptance does not prove delivery."""
        params = self._account_params | {"to": phone, "text": text}
        try:
            response = await self._http_client.get(self._url, params=params)
        except httpx.HTTPError as error:
            logger.error("sms_failed", error_type=type(error).__name__)
            # The cause is dropped: it holds the URL, and so the password and the text.
            raise SmsUnavailableError("The SMS gateway is unreachable.") from None
        if response.status_code != httpx.codes.ACCEPTED:
            logger.error("sms_failed", status=response.status_code)
            raise SmsUnavailableError(f"The SMS gateway returned status={response.status_code}.")
