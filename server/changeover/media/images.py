"""Converts an uploaded image to an upright sRGB JPEG of bounded size, without metadata."""

import contextlib
import io

from PIL import Image, ImageCms, ImageOps

from changeover.core.errors import InvalidInputError, PayloadTooLargeError

INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_INPUT_MEGAPIXELS = 50
# Pillow allocates a pointer per row, so the pixel count alone does not bound its memory.
MAX_INPUT_EDGE_PIXELS = 65_535
MAX_OUTPUT_EDGE_PIXELS = 1920
JPEG_QUALITY = 85
JPEG_SIGNATURE = b"\xff\xd8"
JPEG_SCAN_MARKER = b"\xff\xda"
# The decoder visits every pixel once per scan. A progressive photo has about ten.
MAX_JPEG_SCAN_COUNT = 300

UNREADABLE_MESSAGE = "We can’t read that file. Choose a complete JPEG, PNG, WebP or GIF image."
PIXEL_LIMIT_MESSAGE = f"That photo is too large. The limit is {MAX_INPUT_MEGAPIXELS} megapixels."


def convert_image(content: bytes) -> bytes:
    try:
        with open_image(content) as source:
            image = decode_image(source)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(PIXEL_LIMIT_MESSAGE, field="file") from error
    # Pillow's parsers raise many unrelated exception types for a damaged file.
    except Exception as error:
        raise InvalidInputError(UNREADABLE_MESSAGE, field="file") from error
    return encode_jpeg(image)


def open_image(content: bytes) -> Image.Image:
    """Read the header and check the limits, without decoding pixels."""
    if content.startswith(JPEG_SIGNATURE) and content.count(JPEG_SCAN_MARKER) > MAX_JPEG_SCAN_COUNT:
        raise ValueError(f"JPEG exceeds max_scan_count={MAX_JPEG_SCAN_COUNT}")
    image = Image.open(io.BytesIO(content), formats=INPUT_FORMATS)
    megapixels = image.width * image.height / 1_000_000
    if megapixels > MAX_INPUT_MEGAPIXELS or max(image.size) > MAX_INPUT_EDGE_PIXELS:
        raise Image.DecompressionBombError(f"image size={image.size} exceeds the pixel limits")
    return image


def decode_image(source: Image.Image) -> Image.Image:
    """Return upright RGBA pixels at the output size. Only `source` is ever held at full size."""
    output_size = compute_bounded_size(source.size, MAX_OUTPUT_EDGE_PIXELS)
    source.draft(None, output_size)
    intermediate_size = compute_bounded_size(source.size, 2 * MAX_OUTPUT_EDGE_PIXELS)
    image = source.resize(intermediate_size, Image.Resampling.NEAREST)
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    image = image.convert("RGBA").resize(output_size, Image.Resampling.BICUBIC)
    ImageOps.exif_transpose(image, in_place=True)
    apply_color_profile(image)
    return image


def compute_bounded_size(size: tuple[int, int], max_edge_pixels: int) -> tuple[int, int]:
    """Keep both edges above 0, which `Image.thumbnail` does not for a very narrow image."""
    width, height = size
    scale = min(1, max_edge_pixels / max(size))
    return max(1, round(width * scale)), max(1, round(height * scale))


def apply_color_profile(image: Image.Image) -> None:
    """Convert to sRGB, because a phone's Display P3 photo looks dull without its profile."""
    if profile := image.info.get("icc_profile"):
        # A damaged or non-RGB profile leaves the pixels as they are.
        with contextlib.suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(image, io.BytesIO(profile), srgb_profile, inPlace=True)


def encode_jpeg(image: Image.Image) -> bytes:
    """Copy the pixels to a new image, which has no metadata for the encoder to carry over."""
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
