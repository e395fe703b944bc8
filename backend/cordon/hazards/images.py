"""Turns uploaded bytes into an upright JPEG without metadata, and its thumbnail."""

import re
from io import BytesIO
from typing import NamedTuple

from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener
from rest_framework import status

from cordon.common.errors import ApiError
from cordon.hazards import limits

register_heif_opener(thumbnails=False)

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_EDGE = 2048
THUMBNAIL_EDGE = 400
JPEG_QUALITY = 85
PIXEL_INFO_KEYS = ("icc_profile", "transparency")

# Any marker but a stuffed 0xFF byte, a restart marker or padding.
JPEG_MARKER = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
JPEG_START, JPEG_END, JPEG_START_OF_SCAN = b"\xff\xd8", b"\xff\xd9", b"\xff\xda"
# The application segments that affect colour; every other one is metadata.
JPEG_COLOUR_SEGMENTS = {b"\xff\xe2": b"ICC_PROFILE\0", b"\xff\xee": b"Adobe"}


class CleanImage(NamedTuple):
    content: bytes
    thumbnail: bytes


def clean_image(content: bytes) -> CleanImage:
    """Go by the bytes, never by a file name or a declared type."""
    if len(content) > limits.MAX_PHOTO_BYTES:
        raise _build_size_error(f"file must not exceed {limits.MAX_PHOTO_BYTES} bytes.")
    pixel_message = f"file must not exceed {limits.MAX_PHOTO_PIXELS} pixels."
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > limits.MAX_PHOTO_PIXELS:
                raise _build_size_error(pixel_message)
            if _can_keep_pixels(image):
                return CleanImage(_strip_jpeg_metadata(content), _encode(image, THUMBNAIL_EDGE))
            upright_image = _convert_to_upright_rgb(image)
            return CleanImage(
                _encode(upright_image, MAX_EDGE), _encode(upright_image, THUMBNAIL_EDGE)
            )
    except Image.DecompressionBombError as error:
        raise _build_size_error(pixel_message) from error
    # Pillow and libheif raise any of these for a damaged file.
    except (OSError, ValueError, SyntaxError, EOFError, IndexError, RuntimeError) as error:
        message = "file is not a complete JPEG, PNG, WebP or HEIC image."
        raise ApiError(code="invalid_image", message=message, fields={"file": [message]}) from error


def _build_size_error(message: str) -> ApiError:
    return ApiError(
        status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
        code="photo_too_large",
        message=message,
        fields={"file": [message]},
    )


def _can_keep_pixels(image: Image.Image) -> bool:
    """True for what the app sends. Re-encoding it would cost time and quality."""
    return (
        image.format == "JPEG"
        and image.mode == "RGB"
        and max(image.size) <= MAX_EDGE
        and image.getexif().get(ExifTags.Base.Orientation, 1) == 1
    )


def _strip_jpeg_metadata(content: bytes) -> bytes:
    """Copy the image segments, leaving out metadata and anything after the end marker."""
    parts = [JPEG_START]
    match = JPEG_MARKER.search(content, len(JPEG_START))
    while match and match[0] != JPEG_END:
        marker, length_offset = match[0], match.end()
        end = length_offset + int.from_bytes(content[length_offset : length_offset + 2])
        next_match = JPEG_MARKER.search(content, end)
        if marker == JPEG_START_OF_SCAN:
            # The compressed data follows its header, up to the next marker.
            end = next_match.start() if next_match else len(content)
        signature = JPEG_COLOUR_SEGMENTS.get(marker)
        if marker[1] < 0xE0 or (signature and content.startswith(signature, length_offset + 2)):
            parts.append(content[match.start() : end])
        match = next_match
    return b"".join([*parts, JPEG_END])


def _convert_to_upright_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert alone would clip 16-bit grey to white.
        image = image.point(lambda value: value / 256).convert("L")
    image.thumbnail((MAX_EDGE, MAX_EDGE), reducing_gap=1)
    # exif_transpose reads the cached orientation. Given the EXIF block, it would also rewrite it,
    # which fails on a damaged tag.
    image.getexif()
    image.info = {key: image.info[key] for key in PIXEL_INFO_KEYS if key in image.info}
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "RGB":
        return image
    # JPEG has no transparency, so transparent areas become white.
    rgba_image = image.convert("RGBA")
    rgb_image = Image.new("RGB", image.size, "white")
    rgb_image.paste(rgba_image, mask=rgba_image)
    return rgb_image


def _encode(image: Image.Image, max_edge: int) -> bytes:
    """Shrink `image` in place. A JPEG that is not loaded yet is decoded at a reduced size."""
    scale = min(1, max_edge / max(image.size))
    image.draft("RGB", (round(image.width * scale) or 1, round(image.height * scale) or 1))
    image.thumbnail((max_edge, max_edge), Image.Resampling.BILINEAR)
    output = BytesIO()
    # Pillow writes no EXIF or XMP unless asked, but would copy a comment.
    image.save(
        output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"), comment=b""
    )
    return output.getvalue()
