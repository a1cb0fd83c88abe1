from changeover.core.rate_limits import consume_rate_limit


def exhaust_rate_limit(limit, key):
    for _ in range(limit.max_count):
        consume_rate_limit(limit, key)
