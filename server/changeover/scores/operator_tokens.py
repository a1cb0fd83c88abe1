def is_valid_operator_token(token: str) -> bool:
    return False
