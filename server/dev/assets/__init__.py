"""Images and video clips made for the fixtures."""

from pathlib import Path

ASSETS_DIRECTORY = Path(__file__).parent
CLIP_DURATIONS_SECONDS = {
    "clay-corner": 21,
    "dusk-corner": 18,
    "grass-broadcast": 16,
    "hard-broadcast": 24,
    "indoor-corner": 19,
    "teal-sideline": 15,
}


def get_artwork_path(artwork_name: str) -> Path:
    """`artwork_name` is `<palette>-<subject>`, for example `clay-racket`."""
    return ASSETS_DIRECTORY / "artwork" / f"{artwork_name}.webp"
