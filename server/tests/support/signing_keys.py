import base64

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    NoEncryption,
    PrivateFormat,
    PublicFormat,
)


def generate_signing_key():
    return ec.generate_private_key(ec.SECP256R1())


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def encode_public_key(key):
    point = key.public_key().public_bytes(Encoding.X962, PublicFormat.UncompressedPoint)
    return encode_base64url(point)


def encode_base64url(data):
    return base64.urlsafe_b64encode(data).decode().rstrip("=")


def decode_jwt(token, key, audience=None):
    return jwt.decode(token, jwt.Key.load(key.public_key(), "ES256"), ["ES256"], audience=audience)


def write_key_file(key, directory):
    path = directory / "key.pem"
    path.write_text(encode_private_key(key))
    return path
