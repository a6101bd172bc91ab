"""Verifies the JWS values that the App Store signs."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from app.gateways.store_receipts import InvalidReceiptError

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
CHAIN_LENGTH = 3

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    OverflowError,
    TypeError,
    ValueError,
)


def parse_certificate(content: bytes) -> x509.Certificate:
    """Parse DER, the format in which Apple publishes its roots, or PEM."""
    if b"-----BEGIN" in content:
        return x509.load_pem_x509_certificate(content)
    return x509.load_der_x509_certificate(content)


def verify_jws(jws: str, root: x509.Certificate) -> dict[str, Any]:
    """Return the payload of jws if its x5c chain ends at root and its leaf key signed it."""
    try:
        leaf, intermediate = _parse_chain(jws)
        _check_chain(leaf, intermediate, root)
        leaf_key = leaf.public_key()
        if not isinstance(leaf_key, EllipticCurvePublicKey):
            raise TypeError("The leaf certificate has no elliptic-curve key.")
        payload = jwt.decode(jws, leaf_key, algorithms=["ES256"])
        signed_at = datetime.fromtimestamp(payload["signedDate"] / 1000, UTC)
        for certificate in (leaf, intermediate, root):
            if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
                raise ValueError("A certificate is not valid at signedDate.")
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(
            f"The JWS failed verification with {type(error).__name__}."
        ) from error
    return payload


def _parse_chain(jws: str) -> tuple[x509.Certificate, x509.Certificate]:
    """Return the leaf and the intermediate. The supplied third certificate is never trusted."""
    chain = jwt.get_unverified_header(jws)["x5c"]
    if len(chain) != CHAIN_LENGTH:
        raise ValueError(f"x5c holds {len(chain)} certificates instead of {CHAIN_LENGTH}.")
    leaf, intermediate = (
        x509.load_der_x509_certificate(base64.b64decode(item)) for item in chain[:2]
    )
    return leaf, intermediate


def _check_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate
) -> None:
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("The intermediate certificate is not a certificate authority.")
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
