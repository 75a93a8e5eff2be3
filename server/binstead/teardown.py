from inspect import iscoroutinefunction

from flask import Flask


def remove_async_teardown(app: Flask) -> None:
    """Unregister the teardown with which Flask-SQLAlchemy-Lite closes async sessions.

    The server has no async session, yet Flask would start a thread and an event loop to run that
    coroutine after every request, at about ten times the cost of an empty request.
    """
    app.teardown_appcontext_funcs = [
        function for function in app.teardown_appcontext_funcs if not iscoroutinefunction(function)
    ]
