from pydantic import Field, FilePath

from binstead.settings import EnvironmentSettings


class StoreSettings(EnvironmentSettings):
    """The stores' identifiers and credentials."""

    subscription_product_id: str

    apple_bundle_id: str
    apple_app_id: int
    apple_issuer_id: str
    apple_key_id: str
    apple_private_key_file: FilePath
    apple_root_certificate_files: list[FilePath] = Field(min_length=1)
    apple_ocsp_enabled: bool = True

    google_package_name: str
    google_service_account_file: FilePath
