"""The production entry point, for gunicorn and for `flask --app binstead.wsgi`."""

from binstead.logs import configure_logging
from binstead.production import create_production_app, load_settings

configure_logging()
app = create_production_app(load_settings())
