import hmac

from binstead.dependencies import get_settings


def compute_keyed_hash(*parts: str) -> bytes:
    """Hash guessable values with SECRET_KEY, so that a database dump does not reveal them."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.digest(key.encode(), "\0".join(parts).encode(), "sha256")
