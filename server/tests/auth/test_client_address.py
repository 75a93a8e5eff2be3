import pytest

from binstead.auth.client_address import get_client_address


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_address"),
    [
        (0, "198.51.100.9", "127.0.0.1"),
        (1, "192.0.2.1", "192.0.2.1"),
        (1, "198.51.100.9, 192.0.2.1", "192.0.2.1"),
        (1, '"forged, 192.0.2.1', "192.0.2.1"),
        (2, "198.51.100.9, 192.0.2.1, 203.0.113.5", "192.0.2.1"),
    ],
)
def test_only_trusted_proxies_set_the_address(
    app, settings, proxy_count, forwarded_for, expected_address
):
    settings.trusted_proxy_count = proxy_count
    environ = {"REMOTE_ADDR": "127.0.0.1", "HTTP_X_FORWARDED_FOR": forwarded_for}

    with app.test_request_context(environ_base=environ):
        address = get_client_address()

    assert address == expected_address
