"""Images and video clips made for the fixtures."""

from pathlib import Path

ASSETS_DIRECTORY = Path(__file__).parent


def get_artwork_path(artwork_name: str) -> Path:
    """`artwork_name` is `<palette>-<subject>`, for example `clay-racket`."""
    return ASSETS_DIRECTORY / "artwork" / f"{artwork_name}.webp"
