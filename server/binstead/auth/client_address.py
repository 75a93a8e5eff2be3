from ipaddress import AddressValueError, IPv6Address, IPv6Network

from flask import request


def get_client_address() -> str:
    """Return the client's IPv4 address, or its IPv6 /64, all of which one subscriber controls."""
    remote_address = request.remote_addr or ""
    try:
        address = IPv6Address(remote_address)
    except AddressValueError:
        return remote_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
