"""Sends Schemathesis cases and checks each response against openapi.json."""

from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.api_examples import build_example
from tests.support.api_records import create_api_records
from tests.support.database import delete_all_rows

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


class ApiChecker:
    """Recreates the records after each write, so that no request depends on an earlier one."""

    def __init__(self, client, operation):
        self.client = client
        self.operation = operation
        self.create_records()

    def create_records(self):
        self.records = create_api_records()
        self.example = build_example(self.operation, self.records)

    def build_case(self, **overrides):
        parts = {"path_parameters": self.example.path_parameters, "query": self.example.query}
        if self.example.body is not None:
            parts["body"] = self.example.body
        return self.operation.Case(**parts | overrides)

    def check_case(self, case, caller=None):
        # The WSGI transport does not decompress a response.
        headers = {"Accept-Encoding": "identity"}
        headers |= self.records.headers_by_caller[caller or self.example.caller]
        response = case.call_and_validate(session=self.client, headers=headers, checks=CHECKS)
        is_write = case.method != "GET" and response.status_code < 400
        if is_write or response.status_code == 429:
            delete_all_rows()
            self.create_records()
        return response
