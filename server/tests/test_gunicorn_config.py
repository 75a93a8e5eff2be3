import runpy
from pathlib import Path
from unittest.mock import patch

CONFIG = runpy.run_path(str(Path(__file__).parents[1] / "gunicorn.conf.py"))


def test_preloaded_application_is_frozen_before_the_workers_start():
    with patch("gc.freeze") as freeze:
        CONFIG["when_ready"](server=None)

    assert CONFIG["preload_app"]
    freeze.assert_called_once()
