"""Adjusts APIFlask's OpenAPI document, so that the generated client has plain names."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from changeover.core.access import AccessLevel, get_access_level
from changeover.core.schemas import ErrorResponseSchema

JsonObject = dict[str, Any]

REFERENCE_PATTERN = re.compile(r"(?<=#/components/schemas/)[\w.]+")
PATH_PARAMETER_PATTERN = re.compile(r"<(?:\w+:)?(\w+)>")
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}
MEMBER_SECURITY: list[JsonObject] = [{"MemberToken": []}]
SECURITY_BY_ACCESS_LEVEL: dict[AccessLevel | None, list[JsonObject]] = {
    AccessLevel.PUBLIC: [],
    AccessLevel.OPTIONAL_MEMBER: [{}, *MEMBER_SECURITY],
    AccessLevel.OPERATOR: [{"OperatorToken": []}],
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={
            "MemberToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
            "OperatorToken": {"type": "http", "scheme": "bearer"},
        },
    )

    def process_document(document: Any) -> JsonObject:
        processed_document = simplify_schema_names(document)
        complete_operations(app, processed_document)
        return processed_document

    app.spec_processor(process_document)


def simplify_schema_name(name: str) -> str:
    """APIFlask names a nested model `FeedPageSchema.ArticleSchema`; return `Article`."""
    return name.rpartition(".")[2].removesuffix("Schema")


def simplify_schema_names(document: JsonObject) -> JsonObject:
    text = REFERENCE_PATTERN.sub(lambda match: simplify_schema_name(match[0]), json.dumps(document))
    simplified_document: JsonObject = json.loads(text)
    schemas = {"ErrorResponse": ErrorResponseSchema.model_json_schema()}
    for name, schema in simplified_document["components"]["schemas"].items():
        simple_name = simplify_schema_name(name)
        if schemas.setdefault(simple_name, schema) != schema:
            raise ValueError(f"two different schemas have name={simple_name!r}")
    # The client generator names a type after its title.
    simplified_document["components"]["schemas"] = {
        name: schema | {"title": name} for name, schema in schemas.items()
    }
    return simplified_document


def complete_operations(app: APIFlask, document: JsonObject) -> None:
    """Give each operation its view's name as id, its security and the shared error response."""
    for rule in app.url_map.iter_rules():
        view = app.view_functions[rule.endpoint]
        path = PATH_PARAMETER_PATTERN.sub(r"{\1}", rule.rule)
        for method, operation in document["paths"].get(path, {}).items():
            if method.upper() in (rule.methods or ()):
                level = get_access_level(view)
                operation["operationId"] = to_camel(view.__name__)
                operation["security"] = SECURITY_BY_ACCESS_LEVEL.get(level, MEMBER_SECURITY)
                operation["responses"].update({"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE})
