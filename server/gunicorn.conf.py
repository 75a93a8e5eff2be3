"""Read by `gunicorn` when it runs in this directory. Command-line options override it."""

import gc
import os

wsgi_app = "binstead.wsgi:app"
bind = f"{os.environ.get('HOST') or '127.0.0.1'}:{os.environ.get('PORT') or 8000}"
workers = int(os.environ.get("WEB_CONCURRENCY") or 2)
# Threads keep a worker serving while one request waits for SMTP or a store. SQLAlchemy's default
# pool keeps five connections, one for each thread.
threads = 5
# Invalid settings then stop the master process, before it binds the port.
preload_app = True
# Its default path is the same for all instances on a host.
control_socket_disable = True


def when_ready(server: object) -> None:
    """Exempt the preloaded application's objects from the workers' garbage collections."""
    gc.freeze()
