from typing import get_args
from unittest.mock import MagicMock

import httpx
import pytest

from app.gateways.mail import MailUnavailableError, SmtpMailer
from app.gateways.sms import SmsUnavailableError
from app.schemas.account import Language
from app.services.code_messages import build_sms_text
from app.services.verification_codes import CodePurpose
from tests.account_support import PHONE


def raise_timeout(request):
    raise httpx.ConnectTimeout(str(request.url))


@pytest.fixture
def smtp_connection(settings, monkeypatch):
    settings.smtp_host = "smtp.example.com"
    settings.smtp_sender = "Guidão <codes@example.com>"
    settings.smtp_username = "guidao"
    connection = MagicMock()
    connection.__enter__.return_value = connection
    monkeypatch.setattr("smtplib.SMTP", lambda *_, **__: connection)
    return connection


@pytest.mark.parametrize("purpose", CodePurpose)
@pytest.mark.parametrize("language", get_args(Language))
def test_sms_text_fits_one_message(purpose, language):
    assert len(build_sms_text(purpose, "123456", language).encode("ascii")) <= 160


async def test_plus_sign_of_the_recipient_is_percent_encoded(gateways, external_services):
    await gateways.sms.send_text(PHONE, "text")
    assert b"to=%2B5511987654321" in external_services.requests[0].url.query


@pytest.mark.parametrize("handler", [raise_timeout, lambda _: httpx.Response(403)])
async def test_sms_failure_does_not_log_the_text(gateways, external_services, handler, capsys):
    external_services.handlers["kannel.fake"] = handler
    with pytest.raises(SmsUnavailableError):
        await gateways.sms.send_text(PHONE, "confidential")
    assert "confidential" not in capsys.readouterr().out


async def test_smtp_encrypts_before_it_authenticates(settings, smtp_connection):
    await SmtpMailer(settings).send_mail("rider@example.com", "Subject", "Body")
    call_names = [call[0] for call in smtp_connection.method_calls]
    assert call_names == ["starttls", "login", "send_message"]


async def test_smtp_failure_is_reported_as_unavailable(settings, smtp_connection):
    smtp_connection.send_message.side_effect = TimeoutError()
    with pytest.raises(MailUnavailableError):
        await SmtpMailer(settings).send_mail("rider@example.com", "Subject", "Body")


def test_smtp_needs_a_sender(settings):
    with pytest.raises(ValueError, match="SMTP_SENDER"):
        SmtpMailer(settings)
