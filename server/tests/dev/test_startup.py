import socket

import pytest

from dev.database import prepare_database
from dev.ports import check_port_available


def test_unreachable_database_exits_with_one_line(tmp_path):
    with pytest.raises(SystemExit, match=r"\ACannot use PostgreSQL at .*\Z"):
        prepare_database(f"postgresql:///binstead?host={tmp_path}")


def test_taken_port_exits_with_one_line():
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(SystemExit, match=r"\ACannot listen on .* set PORT.*\Z"),
    ):
        check_port_available(*listener.getsockname())
