"""The app's tests read the same vectors, whose signatures were computed with OpenSSL."""

import json
from datetime import UTC, datetime
from pathlib import Path

import pytest

from app.errors import DomainError
from app.services.identity_codes import QrUnrelatedError, parse_identity_code, verify_identity_code

VECTORS = json.loads((Path(__file__).parent / "identity_code_vectors.json").read_text())
PAYLOAD = VECTORS[0]["payload"]


def get_verification_result(payload, seed, scanned_at):
    try:
        now = datetime.fromtimestamp(scanned_at, UTC)
        verify_identity_code(parse_identity_code(payload), seed, now)
    except DomainError as error:
        return error.code
    return "accepted"


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_signature_vector(vector):
    result = get_verification_result(vector["payload"], vector["seed"], vector["scannedAt"])
    assert result == vector["expectedResult"]


def test_a_forged_old_code_is_invalid_rather_than_expired():
    scanned_at = VECTORS[0]["scannedAt"] + 3600
    assert get_verification_result(PAYLOAD, "another seed", scanned_at) == "qr_invalid"


@pytest.mark.parametrize(
    "payload",
    [
        "",
        "https://example.com",
        "guidao:1:a:b:c:d",
        PAYLOAD.replace("guidao:1:", "guidao:2:"),
        PAYLOAD[:-1],
        PAYLOAD[:-1] + "é",
        PAYLOAD + "\n",
    ],
)
def test_text_of_another_format_is_unrelated(payload):
    with pytest.raises(QrUnrelatedError):
        parse_identity_code(payload)
