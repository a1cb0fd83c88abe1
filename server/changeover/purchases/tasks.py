from datetime import timedelta

TASK_INTERVALS: dict[str, timedelta] = {}
