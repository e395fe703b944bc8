"""Drawing primitives in an 800 x 600 coordinate space."""

from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

WIDTH = 800
HEIGHT = 600
# Pillow does not antialias shapes, so they are drawn large and downsampled.
SCALE = 3
DOWNSAMPLING_FACTOR = 2
CURVE_SEGMENT_COUNT = 32

Point = tuple[float, float]


def scale_points(points: Sequence[Point]) -> list[Point]:
    return [(x * SCALE, y * SCALE) for x, y in points]


class Canvas:
    def __init__(self) -> None:
        self._image = Image.new("RGB", (WIDTH * SCALE, HEIGHT * SCALE))
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def draw_rectangle(
        self, x: float, y: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        corners = scale_points([(x, y), (x + width, y + height)])
        self._draw.rounded_rectangle(corners, radius * SCALE, fill=color)

    def draw_ellipse(
        self, x: float, y: float, radius_x: float, radius_y: float, color: str
    ) -> None:
        corners = scale_points([(x - radius_x, y - radius_y), (x + radius_x, y + radius_y)])
        self._draw.ellipse(corners, fill=color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.draw_ellipse(x, y, radius, radius, color)

    def draw_polygon(self, points: Sequence[Point], color: str) -> None:
        self._draw.polygon(scale_points(points), fill=color)

    def draw_line(self, points: Sequence[Point], color: str, width: float) -> None:
        """Draw a polyline with round joins and caps."""
        self._draw.line(scale_points(points), fill=color, width=round(width * SCALE))
        for x, y in points:
            self.draw_circle(x, y, width / 2, color)

    def draw_curve(self, control_points: Sequence[Point], color: str, width: float) -> None:
        """Draw the cubic Bezier curve of four control_points."""
        (x0, y0), (x1, y1), (x2, y2), (x3, y3) = control_points
        points = []
        for index in range(CURVE_SEGMENT_COUNT + 1):
            t = index / CURVE_SEGMENT_COUNT
            a, b, c, d = (1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t**2 * (1 - t), t**3
            points.append((a * x0 + b * x1 + c * x2 + d * x3, a * y0 + b * y1 + c * y2 + d * y3))
        self.draw_line(points, color, width)

    def draw_text(self, x: float, y: float, text: str, size: float, color: str) -> None:
        """Draw bold text centred on (x, y)."""
        self._draw.text(
            (x * SCALE, y * SCALE),
            text,
            font=ImageFont.load_default(size * SCALE),
            fill=color,
            anchor="mm",
            stroke_width=size * SCALE / 30,
        )

    def encode_jpeg(self) -> bytes:
        buffer = BytesIO()
        self._image.reduce(DOWNSAMPLING_FACTOR).save(buffer, "JPEG", quality=88)
        return buffer.getvalue()
