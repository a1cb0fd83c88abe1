"""A certificate chain with the structure that signs App Store transactions."""

import base64
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.signing_keys import generate_signing_key

MARKER_OIDS = {"leaf": "1.2.840.113635.100.6.11.1", "intermediate": "1.2.840.113635.100.6.2.1"}
ISSUERS = {"leaf": "intermediate", "intermediate": "root", "root": "root"}


class CertificateChain:
    def __init__(self):
        self.keys = {name: generate_signing_key() for name in ISSUERS}
        self.certificates = {name: self.issue_certificate(name) for name in ISSUERS}

    def sign_transaction(self, claims, key=None):
        chain = [base64.b64encode(der).decode() for der in self.certificates.values()]
        signing_key = jwt.Key.load(key or self.keys["leaf"], "ES256")
        return jwt.encode(claims, signing_key, "ES256", headers={"x5c": chain})

    def issue_certificate(self, name):
        public_key, issuer_key = self.keys[name].public_key(), self.keys[ISSUERS[name]]
        builder = x509.CertificateBuilder(
            issuer_name=x509.Name.from_rfc4514_string(f"CN={ISSUERS[name]}"),
            subject_name=x509.Name.from_rfc4514_string(f"CN={name}"),
            public_key=public_key,
            serial_number=x509.random_serial_number(),
            not_valid_before=datetime.now(UTC) - timedelta(days=1),
            not_valid_after=datetime.now(UTC) + timedelta(days=1),
        )
        is_authority = name != "leaf"
        extensions = [
            (x509.BasicConstraints(ca=is_authority, path_length=None), True),
            (build_key_usage(is_authority), True),
            (x509.SubjectKeyIdentifier.from_public_key(public_key), False),
            (x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), False),
        ]
        if name in MARKER_OIDS:
            oid = x509.ObjectIdentifier(MARKER_OIDS[name])
            extensions.append((x509.UnrecognizedExtension(oid, b"\x05\x00"), False))
        for extension, is_critical in extensions:
            builder = builder.add_extension(extension, is_critical)
        return builder.sign(issuer_key, SHA256()).public_bytes(Encoding.DER)


def build_key_usage(is_authority):
    return x509.KeyUsage(
        digital_signature=not is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
