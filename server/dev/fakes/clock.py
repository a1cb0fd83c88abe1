from datetime import datetime, timedelta


class FakeClock:
    def __init__(self, time: datetime) -> None:
        self.time = time

    def get_time(self) -> datetime:
        return self.time

    def advance_time(self, duration: timedelta) -> None:
        self.time += duration
