from ipaddress import AddressValueError, IPv6Address, IPv6Network

from flask import request

from binstead.dependencies import get_settings


def get_client_address() -> str:
    """Return the client's IPv4 address, or its IPv6 /64, all of which one subscriber controls."""
    remote_address = _read_remote_address()
    try:
        address = IPv6Address(remote_address)
    except AddressValueError:
        return remote_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def _read_remote_address() -> str:
    """Return the address that the outermost trusted proxy saw. A client can forge earlier ones."""
    forwarded_addresses = request.headers.get("X-Forwarded-For", "").split(",")
    addresses = [*forwarded_addresses, request.remote_addr or ""]
    trusted_addresses = addresses[-(get_settings().trusted_proxy_count + 1) :]
    return trusted_addresses[0].strip()
