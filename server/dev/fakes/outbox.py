"""The messages that the fake SMS gateway and the fake mailer received."""

_latest_text_by_recipient: dict[str, str] = {}


def record_message(channel: str, recipient: str, text: str) -> None:
    _latest_text_by_recipient[recipient] = text
    print(f"[{channel} to {recipient}] {text}", flush=True)


def get_latest_message(recipient: str) -> str | None:
    return _latest_text_by_recipient.get(recipient)
