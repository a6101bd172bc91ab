"""Throttled delivery of verification codes by SMS and e-mail."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from app.errors import DomainError
from app.gateways.mail import Mailer, MailUnavailableError
from app.gateways.sms import SmsUnavailableError
from app.resources import Resources
from app.schemas.account import CodeDelivery, EmailCodeRequest, PhoneCodeRequest
from app.services.code_messages import build_mail, build_sms_text
from app.services.throttling import Throttle, count_uses, refund_uses
from app.services.verification_codes import CodePurpose, generate_code, store_code


class DailyCodeLimitError(DomainError):
    code = "daily_code_limit"
    status_code = 429


SENDS_PER_DAY = Throttle("code_day", 10, timedelta(days=1), DailyCodeLimitError)
RESEND_INTERVAL = Throttle("code_interval", 1, timedelta(seconds=60))
SENDS_PER_IP = Throttle("code_ip", 100, timedelta(hours=1))
DELIVERY = CodeDelivery(resend_after_seconds=RESEND_INTERVAL.window.seconds)


@asynccontextmanager
async def issue_code(
    resources: Resources, purpose: CodePurpose, recipient: str, ip_address: str
) -> AsyncIterator[str]:
    """Yield a code for the block to send. A failed send is free and keeps the previous code."""
    subjects = {SENDS_PER_DAY: recipient, RESEND_INTERVAL: recipient}
    await count_uses(resources, subjects | {SENDS_PER_IP: ip_address})
    code = generate_code()
    try:
        yield code
    except (SmsUnavailableError, MailUnavailableError):
        await refund_uses(resources, subjects)
        raise
    await store_code(resources, purpose, recipient, code)


async def send_sms_code(
    resources: Resources, purpose: CodePurpose, request: PhoneCodeRequest, ip_address: str
) -> CodeDelivery:
    sms = resources.gateways.sms
    if sms is None:
        raise SmsUnavailableError("KANNEL_URL is not set.")
    async with issue_code(resources, purpose, request.phone, ip_address) as code:
        await sms.send_text(request.phone, build_sms_text(purpose, code, request.language))
    return DELIVERY


async def send_mail_code(
    resources: Resources, purpose: CodePurpose, request: EmailCodeRequest, ip_address: str
) -> CodeDelivery:
    mailer = get_mailer(resources)
    async with issue_code(resources, purpose, request.email, ip_address) as code:
        await mailer.send_mail(request.email, *build_mail(purpose, code, request.language))
    return DELIVERY


def get_mailer(resources: Resources) -> Mailer:
    if resources.gateways.mailer is None:
        raise MailUnavailableError("SMTP_HOST is not set.")
    return resources.gateways.mailer
