"""Selects an entry's image and video."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from changeover.ingest.parsing.urls import resolve_url
from changeover.ingest.text.markup import extract_images

IMAGE_PATH_PATTERN = re.compile(r"\.(?:avif|gif|jpe?g|png|webp)(?:[?#]|$)", re.IGNORECASE)
VIDEO_PATH_PATTERN = re.compile(r"\.(?:m3u8|m4v|mov|mp4|webm)(?:[?#]|$)", re.IGNORECASE)
VIDEO_MIME_TYPES = ("video/", "application/vnd.apple.mpegurl", "application/x-mpegurl")
YOUTUBE_URL_PATTERN = re.compile(
    r"https?://(?:www\.|m\.)?"
    r"(?:youtu\.be/|youtube(?:-nocookie)?\.com/(?:watch\?(?:.*&)?v=|(?:embed|live|shorts|v)/))"
    r"(?P<video_id>[A-Za-z0-9_-]+)"
)
# Emoji, avatars, share buttons and tracking pixels.
DECORATIVE_IMAGE_PATTERN = re.compile(r"/emoji/|/smilies/|gravatar\.com|feedburner\.com|pixel\.")
MIN_INLINE_IMAGE_PIXELS = 50
DURATION_PATTERN = re.compile(r"(?:(?:(\d{1,2}):)?(\d{1,3}):)?(\d{1,6})(?:\.\d+)?")
DIMENSION_PATTERN = re.compile(r"(\d{1,5})(?:px)?")


@dataclass(frozen=True)
class Attachment:
    """An enclosure, `media:content`, `media:thumbnail` or `img` element."""

    url: str
    # "image", "video" or another Media RSS medium.
    medium: str
    width: int | None
    height: int | None
    duration_sec: int | None


def parse_attachments(elements: Iterable[Mapping[str, str]], base_url: str) -> list[Attachment]:
    return [
        Attachment(
            url=url,
            medium=infer_medium(element, url),
            width=parse_dimension(element.get("width", "")),
            height=parse_dimension(element.get("height", "")),
            duration_sec=parse_duration(element.get("duration", "")),
        )
        for element in elements
        if (url := resolve_url(get_url_attribute(element), base_url))
    ]


def get_url_attribute(element: Mapping[str, str]) -> str:
    # A lazily loaded image has a placeholder in `src`.
    values = map(element.get, ("url", "href", "data-src", "src"))
    return next(filter(None, values), "")


def infer_medium(element: Mapping[str, str], url: str) -> str:
    mime_type = element.get("type", "").lower()
    if mime_type.startswith(VIDEO_MIME_TYPES) or YOUTUBE_URL_PATTERN.match(url):
        return "video"
    if mime_type not in ("", "application/octet-stream"):
        return mime_type.partition("/")[0]
    if "medium" in element:
        return element["medium"]
    if VIDEO_PATH_PATTERN.search(url):
        return "video"
    return "image" if IMAGE_PATH_PATTERN.search(url) or "width" in element else "document"


def parse_dimension(text: str) -> int | None:
    match = DIMENSION_PATTERN.fullmatch(text)
    return int(match[1]) if match else None


def parse_duration(text: str) -> int | None:
    """Convert "867", "14:27" or "0:14:27" to seconds."""
    match = DURATION_PATTERN.fullmatch(text)
    if match is None:
        return None
    hours, minutes, seconds = map(int, match.groups("0"))
    return (hours * 60 + minutes) * 60 + seconds or None


def select_image_url(attachments: list[Attachment], thumbnails: list[Attachment]) -> str | None:
    """Return the widest image. An attachment without a width is taken to be the original."""
    images = [attachment for attachment in attachments if attachment.medium == "image"]
    if images and images[0].width is None:
        return images[0].url
    widest_image = max(images + thumbnails, key=lambda image: image.width or 0, default=None)
    return widest_image.url if widest_image else None


def find_inline_image_url(html_fragments: Iterable[str], base_url: str) -> str | None:
    for html in html_fragments:
        for image in parse_attachments(extract_images(html), base_url):
            if not is_decorative_image(image):
                return image.url
    return None


def is_decorative_image(image: Attachment) -> bool:
    dimensions = [pixels for pixels in (image.width, image.height) if pixels is not None]
    is_small = any(pixels < MIN_INLINE_IMAGE_PIXELS for pixels in dimensions)
    return is_small or DECORATIVE_IMAGE_PATTERN.search(image.url) is not None


def select_video_url(link: str, videos: list[Attachment]) -> str | None:
    """Return a YouTube watch URL or the URL of a media file."""
    if watch_url := build_watch_url(link):
        return watch_url
    return (build_watch_url(videos[0].url) or videos[0].url) if videos else None


def build_watch_url(url: str) -> str | None:
    match = YOUTUBE_URL_PATTERN.match(url)
    return f"https://www.youtube.com/watch?v={match['video_id']}" if match else None


def select_duration(videos: list[Attachment], itunes_duration: str) -> int | None:
    durations = [*(video.duration_sec for video in videos), parse_duration(itunes_duration)]
    return next(filter(None, durations), None)
