"""The production verifier, with every store address replaced by a loopback one."""

import json
import socket

import pytest
from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from cryptography.hazmat.primitives.asymmetric import rsa

from binstead.subscriptions.stores.settings import StoreSettings
from binstead.subscriptions.stores.store_verifier import create_store_verifier
from tests.subscriptions.stores.fake_stores import APP_ID, PRODUCT_ID, FakeAppStore, FakeGooglePlay
from tests.subscriptions.stores.signing import encode_private_key, generate_ec_key

STORES_PACKAGE = "binstead.subscriptions.stores"


@pytest.fixture
def app_store(httpserver):
    return FakeAppStore(httpserver)


@pytest.fixture
def google_play(httpserver):
    return FakeGooglePlay(httpserver)


@pytest.fixture
def unreachable_stores(app_store, google_play):
    """Point both stores at a port that is reserved but refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        app_store.url = google_play.url = f"http://127.0.0.1:{reserved_socket.getsockname()[1]}"
        yield


@pytest.fixture(scope="session")
def google_private_key():
    return encode_private_key(rsa.generate_private_key(public_exponent=65537, key_size=2048))


@pytest.fixture
def store_settings(tmp_path, app_store, google_play, google_private_key):
    service_account = {
        "client_email": "billing@example.com",
        "token_uri": google_play.token_url,
        "private_key": google_private_key,
    }
    (tmp_path / "google.json").write_text(json.dumps(service_account))
    (tmp_path / "apple.p8").write_text(encode_private_key(generate_ec_key()))
    (tmp_path / "root.cer").write_bytes(app_store.chain.root.der)
    return StoreSettings(
        subscription_product_id=PRODUCT_ID,
        apple_bundle_id=APP_ID,
        apple_app_id=1234567890,
        apple_issuer_id="issuer-id",
        apple_key_id="key-id",
        apple_private_key_file=tmp_path / "apple.p8",
        apple_root_certificate_files=[tmp_path / "root.cer"],
        apple_ocsp_enabled=False,
        google_package_name=APP_ID,
        google_service_account_file=tmp_path / "google.json",
    )


@pytest.fixture
def receipt_verifier(store_settings, app_store, google_play, monkeypatch):
    class LoopbackAppStoreClient(AppStoreServerAPIClient):
        """Apple's client has no parameter for its address."""

        def __init__(self, environment, **credentials):
            super().__init__(environment=environment, **credentials)
            self._base_url = f"{app_store.url}/{environment.value}"
            assert self._get_full_url("/").startswith(app_store.url)

    monkeypatch.setattr(
        f"{STORES_PACKAGE}.app_store.AppStoreServerAPIClient", LoopbackAppStoreClient
    )
    monkeypatch.setattr(f"{STORES_PACKAGE}.google_play.API_URL", google_play.url)
    return create_store_verifier(store_settings)
