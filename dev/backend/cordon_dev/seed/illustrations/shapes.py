"""Backgrounds and objects that several scenes share."""

from . import palette
from .canvas import HEIGHT, WIDTH, Canvas

FLOOR_Y = 430


def draw_room(canvas: Canvas, wall_color: str, floor_color: str) -> None:
    canvas.draw_rectangle(0, 0, WIDTH, HEIGHT, wall_color)
    for x in range(80, WIDTH, 160):
        canvas.draw_rectangle(x, 0, 2, FLOOR_Y, "#1B1F3B0F")
    canvas.draw_rectangle(0, 300, WIDTH, FLOOR_Y - 300, "#1B1F3B10")
    canvas.draw_rectangle(0, FLOOR_Y, WIDTH, HEIGHT - FLOOR_Y, floor_color)
    canvas.draw_rectangle(0, FLOOR_Y - 14, WIDTH, 14, palette.SHADOW)
    for x in range(-80, WIDTH + 160, 160):
        bottom_x = x + (x - WIDTH / 2) * 0.6
        canvas.draw_polygon(
            [(x, FLOOR_Y), (x + 2, FLOOR_Y), (bottom_x + 3, HEIGHT), (bottom_x, HEIGHT)],
            "#FFFFFF30",
        )


def draw_landscape(canvas: Canvas, ground_color: str) -> None:
    canvas.draw_rectangle(0, 0, WIDTH, HEIGHT, "#C4E6FB")
    canvas.draw_circle(690, 84, 44, "#FFF3C4")
    for x, y in [(70, 96), (400, 60)]:
        canvas.draw_rectangle(x, y, 150, 36, palette.WHITE, 18)
        canvas.draw_circle(x + 62, y + 2, 30, palette.WHITE)
    canvas.draw_ellipse(140, 380, 380, 150, "#A5D9A8")
    canvas.draw_ellipse(700, 390, 360, 180, "#86CB93")
    canvas.draw_rectangle(0, 350, WIDTH, HEIGHT - 350, ground_color)


def draw_shadow(canvas: Canvas, center_x: float, y: float, width: float) -> None:
    canvas.draw_ellipse(center_x, y, width / 2, 14, palette.SHADOW)


def draw_carton(canvas: Canvas, x: float, y: float, width: float, height: float) -> None:
    canvas.draw_rectangle(x, y, width, height, palette.DARK_CARDBOARD, 4)
    canvas.draw_rectangle(x, y, width - 7, height - 3, palette.CARDBOARD, 4)
    canvas.draw_rectangle(x + width / 2 - 10, y, 14, height * 0.4, "#F7DDB2")
    canvas.draw_rectangle(x + 9, y + height - 24, 26, 13, palette.WHITE, 2)


def draw_pallet(canvas: Canvas, x: float, y: float, width: float) -> None:
    for block_x in (x, x + width / 2 - 13, x + width - 26):
        canvas.draw_rectangle(block_x, y, 26, 24, palette.RUST)
    canvas.draw_rectangle(x, y, width, 8, palette.WOOD, 2)
    canvas.draw_rectangle(x, y + 21, width, 7, palette.WOOD, 2)


def draw_puddle(canvas: Canvas, x: float, y: float, color: str) -> None:
    canvas.draw_ellipse(x, y, 170, 36, color)
    canvas.draw_ellipse(x + 90, y + 30, 130, 26, color)
    canvas.draw_ellipse(x - 110, y + 24, 90, 20, color)
    canvas.draw_ellipse(x - 222, y + 48, 24, 7, color)
    canvas.draw_ellipse(x - 40, y - 8, 70, 6, palette.HIGHLIGHT)
    canvas.draw_ellipse(x + 110, y + 32, 46, 4, palette.HIGHLIGHT)


def draw_droplet(canvas: Canvas, x: float, y: float, color: str) -> None:
    canvas.draw_polygon([(x, y - 24), (x + 10, y - 4), (x - 10, y - 4)], color)
    canvas.draw_circle(x, y, 11, color)


def draw_lightning(canvas: Canvas, x: float, y: float, size: float, color: str) -> None:
    outline = [(0.25, -1), (-0.5, 0.15), (-0.05, 0.15), (-0.25, 1), (0.5, -0.2), (0.05, -0.2)]
    canvas.draw_polygon([(x + dx * size, y + dy * size) for dx, dy in outline], color)


def draw_sign(canvas: Canvas, center_x: float, y: float, text: str, color: str) -> None:
    width = len(text) * 18 + 40
    canvas.draw_rectangle(center_x - width / 2, y, width, 52, palette.WHITE, 9)
    canvas.draw_rectangle(center_x - width / 2 + 4, y + 4, width - 8, 44, color, 6)
    canvas.draw_text(center_x, y + 26, text, 27, palette.WHITE)


def draw_mesh(canvas: Canvas, x: int, y: int, width: int, height: int, color: str) -> None:
    for wire_x in range(x, x + width, 20):
        canvas.draw_rectangle(wire_x, y, 3, height, color)
    for wire_y in range(y, y + height, 20):
        canvas.draw_rectangle(x, wire_y, width, 3, color)
    corners = [(x, y), (x + width, y), (x + width, y + height), (x, y + height), (x, y)]
    canvas.draw_line(corners, color, 14)


def draw_worker(canvas: Canvas, x: float, floor_y: float) -> None:
    draw_shadow(canvas, x, floor_y, 120)
    for side in (-1, 1):
        hip, ankle = (x + side * 15, floor_y - 110), (x + side * 22, floor_y - 18)
        canvas.draw_line([hip, ankle], palette.SLATE, 27)
        canvas.draw_rectangle(x + side * 24 - 20, floor_y - 18, 40, 18, palette.CHARCOAL, 7)
        shoulder, wrist = (x + side * 36, floor_y - 196), (x + side * 52, floor_y - 128)
        canvas.draw_circle(x + side * 54, floor_y - 116, 11, palette.SKIN)
        canvas.draw_line([shoulder, wrist], palette.DARK_BLUE, 20)
    canvas.draw_rectangle(x - 34, floor_y - 212, 68, 108, palette.ORANGE, 16)
    canvas.draw_rectangle(x - 34, floor_y - 146, 68, 10, palette.WHITE)
    for stripe_x in (x - 21, x + 12):
        canvas.draw_rectangle(stripe_x, floor_y - 211, 9, 66, palette.WHITE)
    canvas.draw_circle(x, floor_y - 238, 25, palette.SKIN)
    canvas.draw_ellipse(x, floor_y - 256, 27, 19, palette.WHITE)
    canvas.draw_rectangle(x - 34, floor_y - 250, 68, 9, palette.WHITE, 4)
