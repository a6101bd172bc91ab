"""A certificate chain shaped like Apple's, and the JWS values that it signs."""

import base64
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from app.clock import get_now
from tests.support import START_TIME

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
VALIDITY = timedelta(days=365)


def convert_to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


class CertifiedKey:
    """A key and its certificate, which is self-signed when issuer is None."""

    def __init__(self, name, issuer=None, *, oid=None, is_authority=True):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
        issuer = issuer or self
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(START_TIME - VALIDITY)
            .not_valid_after(START_TIME + VALIDITY)
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        )
        if oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        certificate = builder.sign(issuer.key, hashes.SHA256())
        self.der = certificate.public_bytes(serialization.Encoding.DER)


ROOT = CertifiedKey("Root")


def build_chain(root=ROOT, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, is_authority=True):
    intermediate = CertifiedKey(
        "Intermediate", root, oid=intermediate_oid, is_authority=is_authority
    )
    return [
        CertifiedKey("Leaf", intermediate, oid=leaf_oid, is_authority=False),
        intermediate,
        root,
    ]


CHAIN = build_chain()


def sign_jws(payload, chain=CHAIN, key=None):
    headers = {"x5c": [base64.b64encode(item.der).decode() for item in chain]}
    payload = {"signedDate": convert_to_milliseconds(get_now()), **payload}
    return jwt.encode(payload, key or chain[0].key, algorithm="ES256", headers=headers)
