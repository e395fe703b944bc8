"""Before and after pictures of the sample hazards, drawn with Pillow."""

from collections.abc import Callable
from functools import cache

from .canvas import Canvas

Scene = Callable[[Canvas, bool], None]


@cache
def render_scene(scene: Scene, *, is_fixed: bool) -> bytes:
    """Return the scene as a JPEG file."""
    canvas = Canvas()
    scene(canvas, is_fixed)
    return canvas.encode_jpeg()
