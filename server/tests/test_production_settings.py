import pytest

from binstead.production import load_settings


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SECRET_KEY", "TRUSTED_PROXY_COUNT", "SMTP_HOST", "APPLE_KEY_ID"]
)
def test_blank_setting_stops_the_start(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


def test_short_secret_key_is_named_but_not_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32") as raised:
        load_settings()

    assert "short-secret" not in str(raised.value)
