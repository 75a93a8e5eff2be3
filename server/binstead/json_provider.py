from flask.json.provider import DefaultJSONProvider


class JsonProvider(DefaultJSONProvider):
    """Treats JSON that is nested too deeply to parse as malformed, not as a server error."""

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON nesting exceeds the recursion limit") from error
