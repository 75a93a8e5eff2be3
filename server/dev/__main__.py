"""The development server: `python -m dev`. It reads DATABASE_URL, HOST, PORT and PUBLIC_URL."""

import logging
import os

import email_validator
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.database import get_database_url, prepare_database
from dev.ports import check_port_available
from dev.seed import seed_demo_farm

# All interfaces, so that a phone on the same network can connect.
DEFAULT_HOST = "0.0.0.0"
DEFAULT_PORT = 8000


def run_server() -> None:
    host = os.environ.get("HOST") or DEFAULT_HOST
    port = int(os.environ.get("PORT") or DEFAULT_PORT)
    public_url = os.environ.get("PUBLIC_URL") or f"http://localhost:{port}"
    database_url = get_database_url()
    # Accept addresses under the reserved .test domain.
    email_validator.TEST_ENVIRONMENT = True
    # A log line for each poll would scroll the sign-in codes out of view.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)

    check_port_available(host, port)
    prepare_database(database_url)
    app = create_dev_app(database_url, public_url)
    with app.app_context():
        seed_demo_farm()
    server = make_server(host, port, app, threaded=True)
    print(f"Binstead API: {public_url} (sign-in codes are printed here)", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    run_server()
