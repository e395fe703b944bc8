from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from cordon.common.errors import ApiError
from cordon.hazards import limits
from cordon.hazards.images import clean_image
from cordon.hazards.tests.site import build_jpeg

SECRET = b"SecretPhoneModel"
# The transposition that a camera's sensor applied, for each EXIF orientation.
SENSOR_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def open_image(content):
    return Image.open(BytesIO(content))


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Model] = SECRET.decode()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (60.0, 8.0, 48.0)}
    return exif.tobytes()


def get_error_code(content):
    with pytest.raises(ApiError) as raised:
        clean_image(content)
    return raised.value.code


@pytest.mark.parametrize("orientation", range(1, 9))
def test_orientation_is_applied_to_the_pixels(orientation):
    image = Image.new("RGB", (64, 32), "black")
    image.paste("white", (0, 0, 16, 16))
    if orientation in SENSOR_TRANSPOSITIONS:
        image = image.transpose(SENSOR_TRANSPOSITIONS[orientation])

    outputs = clean_image(encode_image(image, "JPEG", exif=build_exif(orientation)))

    for output in map(open_image, outputs):
        assert output.size == (64, 32)
        assert output.convert("L").getpixel((8, 8)) > 200


@pytest.mark.parametrize(
    ("image_format", "orientation"),
    [("JPEG", 1), ("JPEG", 6), ("PNG", 1), ("WEBP", 1), ("HEIF", 1)],
)
def test_every_format_becomes_a_jpeg_without_metadata(image_format, orientation):
    metadata = {"exif": build_exif(orientation), "xmp": SECRET, "comment": SECRET}
    content = encode_image(Image.new("RGB", (64, 48)), image_format, **metadata)

    for output in clean_image(content):
        assert (open_image(output).format, dict(open_image(output).getexif())) == ("JPEG", {})
        assert SECRET not in output


def test_data_after_the_image_is_removed():
    assert SECRET not in clean_image(build_jpeg() + SECRET).content


@pytest.mark.parametrize("options", [{}, {"progressive": True}, {"restart_marker_blocks": 2}])
def test_upright_jpeg_keeps_its_exact_pixels(options):
    image = Image.effect_mandelbrot((320, 240), (-2, -1, 1, 1), 50).convert("RGB")
    content = encode_image(image, "JPEG", exif=build_exif(), **options)

    assert open_image(clean_image(content).content).tobytes() == open_image(content).tobytes()


def test_colour_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    output = clean_image(build_jpeg(icc_profile=profile)).content

    assert open_image(output).info["icc_profile"] == profile


def test_large_image_and_thumbnail_are_scaled_down():
    outputs = clean_image(build_jpeg(size=(4096, 2048)))

    assert [open_image(output).size for output in outputs] == [(2048, 1024), (400, 200)]


def test_transparency_becomes_white():
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert open_image(clean_image(content).content).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        b"<html>Sign in to the Wi-Fi</html>",
        build_jpeg((640, 480))[:2000],
        encode_image(Image.new("RGB", (8, 8)), "GIF"),
    ],
    ids=["text", "truncated", "gif"],
)
def test_unusable_content_is_refused(content):
    assert get_error_code(content) == "invalid_image"


def test_file_over_25_mb_is_refused():
    assert get_error_code(build_jpeg() + bytes(limits.MAX_PHOTO_BYTES)) == "photo_too_large"


@pytest.mark.parametrize("edge", [8001, 60000])
def test_image_over_64_megapixels_is_refused_from_its_header(edge):
    size_bytes = (48).to_bytes(2) + (64).to_bytes(2)
    content = build_jpeg((64, 48)).replace(size_bytes, edge.to_bytes(2) * 2, 1)

    assert get_error_code(content) == "photo_too_large"


def test_damaged_metadata_does_not_lose_the_photo():
    latitude_as_rational, latitude_as_text = b"\0\2\0\5", b"\0\2\0\2"
    exif = build_exif(orientation=6).replace(latitude_as_rational, latitude_as_text)

    assert open_image(clean_image(build_jpeg((64, 48), exif=exif)).content).size == (48, 64)


def test_16_bit_grey_is_scaled_and_not_clipped():
    content = encode_image(Image.new("I;16", (8, 8), 0x4000), "PNG")

    assert open_image(clean_image(content).content).getpixel((0, 0)) == (64, 64, 64)
