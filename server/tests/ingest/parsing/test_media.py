import pytest

from tests.support.feed_documents import build_description, parse_item

IMAGE_URL = "https://news.example/final.jpg"
SMALL_IMAGE_URL = "https://news.example/small.jpg"
VIDEO_URL = "https://news.example/final.mp4"
WATCH_URL = "https://www.youtube.com/watch?v=abc-DEF_123"


@pytest.mark.parametrize(
    "elements",
    [
        f'<media:content url="{IMAGE_URL}"/>',
        f'<media:group><media:content url="{IMAGE_URL}" medium="image"/></media:group>',
        f'<media:thumbnail url="{IMAGE_URL}"/>',
        f'<enclosure url="{IMAGE_URL}" type="image/jpeg"/>',
        build_description('<img src="/final.jpg">'),
        build_description('<img src="data:image/gif;base64,AA" data-src="/final.jpg">'),
        f'<content:encoded><![CDATA[<p>Text</p><img src="{IMAGE_URL}">]]></content:encoded>',
    ],
)
def test_image_is_found(elements):
    assert parse_item(extra=elements).image_url == IMAGE_URL


@pytest.mark.parametrize("width_attribute", ['width="700"', ""])
def test_larger_image_is_preferred_to_thumbnail(width_attribute):
    entry = parse_item(
        extra=f'<media:thumbnail url="{SMALL_IMAGE_URL}" width="140"/>'
        f'<media:content url="{IMAGE_URL}" {width_attribute}/>'
    )

    assert entry.image_url == IMAGE_URL


@pytest.mark.parametrize(
    "elements",
    [
        build_description('<img src="/count.gif" width="1" height="1">'),
        build_description('<img src="/core/emoji/1f3be.png">'),
        '<media:thumbnail url="javascript:alert(1)"/>',
        '<enclosure url="https://news.example/a.mp3" type="audio/mpeg"/>',
        '<media:content url="https://news.example/player" type="text/html" medium="video"/>',
    ],
)
def test_unusable_media_is_ignored(elements):
    entry = parse_item(extra=elements)

    assert (entry.image_url, entry.video_url) == (None, None)


@pytest.mark.parametrize(
    "elements",
    [
        f'<media:content url="{VIDEO_URL}" duration="95"/>',
        f'<media:content url="{VIDEO_URL}" medium="video" duration="95.4" width="640"/>',
        f'<enclosure url="{VIDEO_URL}" type="video/mp4"/><itunes:duration>1:35</itunes:duration>',
    ],
)
def test_video_and_duration_are_found(elements):
    entry = parse_item(extra=elements)

    assert (entry.video_url, entry.duration_sec, entry.image_url) == (VIDEO_URL, 95, None)


@pytest.mark.parametrize("duration", ["0", "-5", "soon", "9" * 20])
def test_invalid_duration_is_omitted(duration):
    entry = parse_item(extra=f'<media:content url="{VIDEO_URL}" duration="{duration}"/>')

    assert entry.duration_sec is None


@pytest.mark.parametrize(
    "link",
    [
        "http://www.youtube.com/watch?v=abc-DEF_123",
        "https://www.youtube.com/shorts/abc-DEF_123",
        "https://youtu.be/abc-DEF_123?t=5",
    ],
)
def test_youtube_link_gives_the_watch_url(link):
    assert parse_item(link=link).video_url == WATCH_URL


def test_youtube_player_attachment_gives_the_watch_url():
    entry = parse_item(extra='<media:content url="https://www.youtube.com/embed/abc-DEF_123"/>')

    assert entry.video_url == WATCH_URL
