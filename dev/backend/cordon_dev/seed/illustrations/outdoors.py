"""Scenes of yards and fields. Each draws the hazard, or its fix when is_fixed is true."""

from . import palette, shapes
from .canvas import Canvas


def draw_oil_drums(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_landscape(canvas, "#CBCFD9")
    shapes.draw_shadow(canvas, 360, 474, 440)
    if is_fixed:
        canvas.draw_rectangle(160, 420, 400, 58, palette.YELLOW, 10)
        canvas.draw_rectangle(150, 410, 420, 16, palette.CHARCOAL, 5)
        for x in (220, 410):
            canvas.draw_rectangle(x, 452, 90, 26, palette.DARK_YELLOW, 4)
    else:
        shapes.draw_puddle(canvas, 440, 496, "#3B3350")
    top = 200 if is_fixed else 260
    for x, color in [(200, palette.BLUE), (372, palette.RED)]:
        canvas.draw_rectangle(x, top, 148, 210, color, 10)
        canvas.draw_rectangle(x + 16, top, 16, 210, palette.HIGHLIGHT)
        for dy in (0, 62, 138, 200):
            canvas.draw_rectangle(x - 5, top + dy, 158, 10, palette.SLATE, 5)
        canvas.draw_rectangle(x + 44, top + 84, 72, 42, palette.WHITE, 5)
        canvas.draw_text(x + 80, top + 105, "OIL", 26, palette.CHARCOAL)
    if not is_fixed:
        canvas.draw_ellipse(470, 426, 26, 15, palette.RUST)
        canvas.draw_line([(470, 428), (472, 486)], "#3B3350", 15)
    canvas.draw_polygon([(620, 510), (730, 510), (760, 562), (636, 562)], palette.STEEL)
    for index in range(5):
        canvas.draw_line([(638 + index * 20, 520), (650 + index * 22, 552)], palette.CHARCOAL, 7)


def draw_waste_bins(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_landscape(canvas, "#D6D2CB")
    for x in range(0, 800, 50):
        canvas.draw_rectangle(x + 2, 220, 46, 190, "#D9B384", 6)
    shapes.draw_shadow(canvas, 400, 506, 600)
    for x, color, text in [(150, palette.GREEN, "MIXED"), (420, palette.BLUE, "CARD")]:
        if not is_fixed:
            canvas.draw_circle(x + 60, 284, 48, palette.CHARCOAL)
            shapes.draw_carton(canvas, x + 104, 222, 96, 84)
            canvas.draw_line([(x - 6, 280), (x + 60, 170)], palette.SLATE, 18)
        canvas.draw_polygon([(x, 300), (x + 230, 300), (x + 214, 480), (x + 16, 480)], color)
        canvas.draw_rectangle(x - 8, 292, 246, 22, palette.SLATE, 8)
        if is_fixed:
            canvas.draw_rectangle(x + 6, 274, 218, 26, palette.SLATE, 12)
        canvas.draw_text(x + 115, 384, text, 36, palette.WHITE)
        for wheel_x in (x + 44, x + 186):
            canvas.draw_circle(wheel_x, 488, 18, palette.CHARCOAL)
    if is_fixed:
        return
    for x, y in [(120, 506), (400, 520), (670, 500)]:
        canvas.draw_ellipse(x, y, 58, 46, palette.CHARCOAL)
        canvas.draw_polygon([(x, y - 36), (x - 18, y - 66), (x + 20, y - 62)], palette.CHARCOAL)
        canvas.draw_ellipse(x - 22, y - 12, 9, 16, palette.HIGHLIGHT)
    for x, y in [(230, 548), (520, 556), (300, 570), (590, 540)]:
        canvas.draw_polygon([(x, y), (x + 38, y - 10), (x + 48, y + 10), (x + 8, y + 18)], "#FFF")


def draw_pond_fence(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_landscape(canvas, "#74C07E")
    canvas.draw_rectangle(90, 240, 150, 112, palette.DARK_RED)
    canvas.draw_polygon([(72, 244), (165, 172), (258, 244)], palette.SLATE)
    canvas.draw_rectangle(138, 282, 54, 70, palette.WHITE, 3)
    canvas.draw_ellipse(440, 424, 330, 62, "#4E9F66")
    canvas.draw_ellipse(440, 426, 306, 50, "#3D92D1")
    canvas.draw_ellipse(420, 410, 130, 6, palette.HIGHLIGHT)
    rail_spans = [(-10, 810)] if is_fixed else [(-10, 280), (520, 810)]
    for y in (420, 480):
        for start_x, end_x in rail_spans:
            canvas.draw_line([(start_x, y), (end_x, y)], palette.CARDBOARD, 20)
    for x in (40, 280, 520, 760):
        canvas.draw_rectangle(x - 14, 376, 28, 170, palette.WOOD, 6)
    if is_fixed:
        shapes.draw_sign(canvas, 400, 424, "DEEP WATER", palette.RED)
        return
    canvas.draw_line([(296, 424), (392, 540)], palette.CARDBOARD, 20)
    canvas.draw_line([(370, 574), (540, 556)], palette.DARK_CARDBOARD, 20)
