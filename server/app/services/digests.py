import hmac

from app.settings import Settings


def compute_digest(settings: Settings, *parts: str) -> str:
    """Return a keyed hash of parts. A plain hash of a phone number or a code is reversible."""
    message = "\n".join(["digest", *parts]).encode()
    return hmac.digest(settings.jwt_secret.get_secret_value().encode(), message, "sha256").hex()
