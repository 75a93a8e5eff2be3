import re

from binstead.app import create_api


def test_every_route_is_documented():
    app = create_api()

    routes = {
        (re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule), method.lower())
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    paths = app.api_doc["paths"]
    assert routes == {(path, method) for path in paths for method in paths[path]}
