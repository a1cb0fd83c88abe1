"""ES256 keys and tokens, which Apple's APIs and Web Push use for authorization."""

from collections.abc import Mapping
from pathlib import Path
from typing import Annotated

import jwt
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, FilePath


def load_signing_key(path: Path) -> ec.EllipticCurvePrivateKey:
    message = f"path={path} must be a readable, unencrypted P-256 private key in PEM format"
    try:
        key = load_pem_private_key(path.read_bytes(), password=None)
    except (OSError, TypeError, UnsupportedAlgorithm, ValueError) as error:
        raise ValueError(message) from error
    if not isinstance(key, ec.EllipticCurvePrivateKey) or not isinstance(key.curve, ec.SECP256R1):
        raise ValueError(message)
    return key


def validate_signing_key_file(path: Path) -> Path:
    load_signing_key(path)
    return path


SigningKeyFile = Annotated[FilePath, AfterValidator(validate_signing_key_file)]


def sign_jwt(
    claims: Mapping[str, object], key: ec.EllipticCurvePrivateKey, key_id: str | None = None
) -> str:
    headers = {"kid": key_id} if key_id else None
    return jwt.encode(dict(claims), jwt.Key.load(key, "ES256"), algorithm="ES256", headers=headers)
