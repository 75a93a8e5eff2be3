from threading import Thread
from unittest.mock import patch


def test_request_starts_no_thread(client):
    with patch.object(Thread, "start", autospec=True, side_effect=Thread.start) as start_thread:
        client.get("/health")

    start_thread.assert_not_called()


def test_request_returns_its_connection_to_the_pool(sign_in, engine):
    sign_in().get("/farms")

    assert engine.pool.checkedout() == 0
