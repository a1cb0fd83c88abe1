from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

# A fraction of the profile's count, because each example is a request.
request_settings = settings(
    max_examples=settings().max_examples // 6,
    deadline=None,
    database=None,
    phases=[Phase.generate],
    # `checker` resets its own records, and negative generation filters out many values.
    suppress_health_check=list(HealthCheck),
)


def merge_fields(data, generated, valid):
    """Put some generated fields in the valid request, so that it gets past the other checks."""
    if not (valid and generated and isinstance(generated, dict)):
        return generated
    names = data.draw(st.sets(st.sampled_from(sorted(generated)), min_size=1))
    return valid | {name: generated[name] for name in sorted(names)}


def test_example_request_succeeds(checker):
    response = checker.check_case(checker.build_case())

    assert response.status_code < 300, response.text


def test_each_caller_gets_a_documented_response(checker):
    for caller in checker.records.headers_by_caller:
        checker.check_case(checker.build_case(), caller)


@request_settings
@given(data=st.data())
def test_generated_request_gets_a_documented_response(checker, data):
    operation, example = checker.operation, checker.example
    has_input = operation.query or operation.body
    mode = data.draw(st.sampled_from(GenerationMode)) if has_input else GenerationMode.POSITIVE
    case = data.draw(operation.as_strategy(generation_mode=mode))
    if has_input or data.draw(st.booleans()):
        case.path_parameters = example.path_parameters
    case.body = merge_fields(data, case.body, example.body)
    is_token_required = operation.definition.raw["security"][:1] not in ([], [{}])
    callers = [example.caller] if is_token_required else ["reader", "member", "moderator"]

    checker.check_case(case, data.draw(st.sampled_from(callers)))
