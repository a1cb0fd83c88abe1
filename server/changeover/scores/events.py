from changeover.core.realtime.events import EventType

EVENT_TYPES: list[EventType] = []
