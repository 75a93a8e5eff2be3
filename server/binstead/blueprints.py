"""The OpenAPI declarations that all blueprints share."""

from flask_openapi3.blueprint import APIBlueprint

from binstead.errors import ErrorBody

SECURITY_SCHEME_NAME = "sessionToken"


def create_blueprint(name: str, *, is_public: bool = False) -> APIBlueprint:
    """Create a blueprint whose routes are documented with the error shape and the bearer token.

    Keep all methods of one path in one blueprint: flask-openapi3 documents only the last
    blueprint that declares a path.
    """
    return APIBlueprint(
        name,
        __name__,
        abp_security=None if is_public else [{SECURITY_SCHEME_NAME: []}],
        # Without an explicit 422, flask-openapi3 documents its own error shape for that status.
        abp_responses={422: ErrorBody, "default": ErrorBody},
        operation_id_callback=lambda name, path, method: name,
    )
