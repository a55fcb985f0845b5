"""Encrypts credentials at rest with a key derived from SECRET_KEY."""

import base64
from functools import cache

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from quotaline.core.settings import get_settings


@cache
def derive_key(purpose: str) -> bytes:
    """Derive a separate 32-byte key from SECRET_KEY for each `purpose`."""
    secret_key = get_settings().secret_key.get_secret_value().encode()
    return HKDF(SHA256(), length=32, salt=None, info=purpose.encode()).derive(secret_key)


def create_cipher() -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key("credentials")))


def encrypt_text(plaintext: str) -> str:
    return create_cipher().encrypt(plaintext.encode()).decode()


def decrypt_text(ciphertext: str) -> str:
    return create_cipher().decrypt(ciphertext).decode()
