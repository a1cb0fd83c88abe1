import io

import pytest
from PIL import ExifTags, Image, ImageCms

from changeover.core.errors import InvalidInputError, PayloadTooLargeError
from changeover.media.images import JPEG_SCAN_MARKER, MAX_JPEG_SCAN_COUNT, convert_image
from tests.factories.media import encode_image

ROTATE_CLOCKWISE_ORIENTATION = 6
JPEG_TOLERANCE = 6


def open_converted_image(content):
    return Image.open(io.BytesIO(convert_image(content)))


def assert_color(image, position, expected):
    assert image.getpixel(position) == pytest.approx(expected, abs=JPEG_TOLERANCE)


def encode_sideways_photo():
    """Red on the left and blue on the right as stored; red on top when upright."""
    image = Image.new("RGB", (80, 40), "blue")
    image.paste("red", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 49.0, 18.0)}
    return encode_image(image, exif=exif, comment="private", xmp=b"<private/>")


def test_sideways_photo_becomes_upright():
    image = open_converted_image(encode_sideways_photo())

    assert image.size == (40, 80)
    assert_color(image, (20, 10), (255, 0, 0))
    assert_color(image, (20, 70), (0, 0, 255))


def test_gps_data_is_removed():
    content = encode_sideways_photo()
    assert Image.open(io.BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    assert "exif" not in open_converted_image(content).info


def test_comment_xmp_and_trailing_bytes_are_removed():
    assert b"private" not in convert_image(encode_sideways_photo() + b"private")


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "LA"), ("PNG", "P"), ("WEBP", "RGB"), ("GIF", "P")],
)
def test_supported_format_becomes_jpeg(image_format, mode):
    source = Image.new("RGB", (16, 16), (102, 102, 102)).convert(mode)

    image = open_converted_image(encode_image(source, image_format))

    assert image.format == "JPEG"
    assert_color(image, (8, 8), (102, 102, 102))


def test_sixteen_bit_samples_are_scaled():
    content = encode_image(Image.new("I;16", (16, 16), 128 * 256), "PNG")

    assert_color(open_converted_image(content), (8, 8), (128, 128, 128))


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (16, 16), (0, 0, 0, 0)), "PNG")

    assert_color(open_converted_image(content), (8, 8), (255, 255, 255))


def test_color_profile_is_applied():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = srgb.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    content = encode_image(Image.new("RGB", (16, 16), "red"), icc_profile=swapped)

    assert_color(open_converted_image(content), (8, 8), (0, 0, 255))


def test_damaged_color_profile_is_ignored():
    assert open_converted_image(encode_image(icc_profile=b"damaged")).size == (40, 20)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize(("size", "expected"), [((4000, 500), (1920, 240)), ((1, 9000), (1, 1920))])
def test_longest_edge_is_bounded(image_format, size, expected):
    assert open_converted_image(encode_image(Image.new("RGB", size), image_format)).size == expected


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
def test_truncated_image_is_refused(image_format):
    content = encode_image(Image.radial_gradient("L"), image_format)

    with pytest.raises(InvalidInputError, match="can’t read that file"):
        convert_image(content[: len(content) // 2])


def test_unsupported_format_is_refused():
    with pytest.raises(InvalidInputError, match="JPEG, PNG, WebP or GIF"):
        convert_image(encode_image(image_format="TIFF"))


@pytest.mark.parametrize("size", [(10_000, 5_001), (1, 70_000)])
def test_oversized_dimensions_are_refused_from_header(size):
    header = encode_image(Image.new("1", size), "PNG")[:100]

    with pytest.raises(PayloadTooLargeError, match="50 megapixels"):
        convert_image(header)


def test_jpeg_with_too_many_scans_is_refused():
    content = encode_image(progressive=True)
    last_scan = content[content.rindex(JPEG_SCAN_MARKER) : -2]

    with pytest.raises(InvalidInputError):
        convert_image(content[:-2] + last_scan * MAX_JPEG_SCAN_COUNT + content[-2:])
