import socket
import sys

from werkzeug.serving import select_address_family


def check_port_available(host: str, port: int) -> None:
    """Exit with one line if the port is taken. On Windows, Werkzeug would share it silently."""
    try:
        socket.create_server((host, port), family=select_address_family(host, port)).close()
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}. Stop the other server, or set PORT. ({error})")
