import json

import pytest
import schemathesis

from dev.settings import SERVER_DIRECTORY
from tests.support.api_checker import ApiChecker

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
ROUTES_BY_OPERATION_ID = {
    operation["operationId"]: (path, method)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


@pytest.fixture(scope="session")
def api_schema(migrated_app):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.app = migrated_app
    # The tests supply real tokens.
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.fixture(params=ROUTES_BY_OPERATION_ID)
def checker(request, client, api_schema):
    """Runs the test once for each operation."""
    path, method = ROUTES_BY_OPERATION_ID[request.param]
    return ApiChecker(client, api_schema[path][method])
