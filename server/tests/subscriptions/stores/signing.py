"""Generates keys, and a certificate chain with the structure that Apple's library requires."""

import base64
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.subscriptions.fake_verifier import NOW

APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1"
DER_NULL = b"\x05\x00"


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def generate_ec_key():
    return ec.generate_private_key(ec.SECP256R1())


def get_timestamp_ms(moment):
    return int(moment.timestamp() * 1000)


class Certificate:
    """A self-signed certificate when `issuer` is None."""

    def __init__(self, common_name, *, is_authority, issuer=None, marker_oid=None):
        self.key = generate_ec_key()
        self.name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        issuer = issuer or self
        key_usage = x509.KeyUsage(
            digital_signature=not is_authority,
            key_cert_sign=is_authority,
            crl_sign=is_authority,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            encipher_only=False,
            decipher_only=False,
        )
        key_id = x509.SubjectKeyIdentifier.from_public_key(self.key.public_key())
        issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key())
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(NOW - timedelta(days=365))
            .not_valid_after(NOW + timedelta(days=365))
            .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
            .add_extension(key_usage, critical=True)
            .add_extension(key_id, critical=False)
            .add_extension(issuer_key_id, critical=False)
        )
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
            builder = builder.add_extension(marker, critical=False)
        self.der = builder.sign(issuer.key, SHA256()).public_bytes(Encoding.DER)


class CertificateChain:
    def __init__(self):
        self.root = Certificate("Root", is_authority=True)
        self.intermediate = Certificate(
            "Intermediate", is_authority=True, issuer=self.root, marker_oid=APPLE_INTERMEDIATE_OID
        )
        self.leaf = Certificate(
            "Leaf", is_authority=False, issuer=self.intermediate, marker_oid=APPLE_LEAF_OID
        )

    def sign_payload(self, payload):
        certificates = [self.leaf, self.intermediate, self.root]
        x5c = [base64.b64encode(certificate.der).decode() for certificate in certificates]
        claims = payload | {"signedDate": get_timestamp_ms(NOW)}
        key = jwt.Key.load(encode_private_key(self.leaf.key), "ES256")
        return jwt.encode(claims, key, algorithm="ES256", headers={"x5c": x5c})
