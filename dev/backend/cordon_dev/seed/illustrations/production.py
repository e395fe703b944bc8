"""Scenes of machines and services. Each draws the hazard, or its fix when is_fixed is true."""

from . import palette, shapes
from .canvas import Canvas


def draw_pipe_joint(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_room(canvas, "#DFF4F0", "#D3DBE5")
    canvas.draw_line([(-20, 90), (820, 90)], palette.LIGHT_STEEL, 20)
    canvas.draw_line([(-20, 200), (660, 200), (660, 404)], palette.STEEL, 46)
    canvas.draw_line([(-20, 189), (656, 189)], "#A7B1C6", 8)
    canvas.draw_rectangle(622, 408, 76, 22, palette.SLATE, 5)
    canvas.draw_rectangle(162, 140, 16, 40, palette.SLATE)
    canvas.draw_rectangle(124, 128, 92, 18, palette.RED, 9)
    canvas.draw_rectangle(140, 168, 60, 64, palette.SLATE, 8)
    for x in (372, 402):
        canvas.draw_rectangle(x, 154, 26, 92, palette.BLUE if is_fixed else palette.RUST, 6)
    for y in (166, 228):
        canvas.draw_rectangle(362, y, 76, 8, palette.CHARCOAL, 4)
    if is_fixed:
        canvas.draw_polygon([(230, 460), (570, 460), (640, 562), (160, 562)], palette.SLATE)
        for row in range(4):
            for column in range(-5, 6):
                hole_x = 400 + column * (30 + row * 3.4)
                canvas.draw_ellipse(hole_x, 476 + row * 23, 9, 4, palette.STEEL)
        return
    shapes.draw_puddle(canvas, 400, 500, palette.WATER)
    for x, y in [(400, 282), (392, 342), (404, 402), (398, 460)]:
        shapes.draw_droplet(canvas, x, y, palette.BLUE)


def draw_belt_drive(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_room(canvas, "#E7EDF9", "#B3BDD3")
    shapes.draw_shadow(canvas, 400, 506, 620)
    for x in (160, 610):
        canvas.draw_rectangle(x, 440, 30, 66, palette.SLATE, 4)
    canvas.draw_rectangle(0, 128, 800, 30, palette.SLATE)
    for x in range(20, 800, 40):
        canvas.draw_circle(x, 143, 8, palette.LIGHT_STEEL)
    for x in (60, 250, 440, 630):
        shapes.draw_carton(canvas, x, 58, 96, 70)
    canvas.draw_rectangle(130, 158, 540, 296, "#2F9C95", 16)
    canvas.draw_rectangle(170, 190, 460, 232, "#1E6B6C", 12)
    canvas.draw_line([(305, 215), (545, 273)], palette.CHARCOAL, 14)
    canvas.draw_line([(295, 397), (537, 379)], palette.CHARCOAL, 14)
    for x, y, radius in [(290, 306, 86), (532, 326, 48)]:
        canvas.draw_circle(x, y, radius + 13, palette.CHARCOAL)
        canvas.draw_circle(x, y, radius, palette.LIGHT_STEEL)
        for dx, dy in [(0.56, 0), (-0.56, 0), (0, 0.56), (0, -0.56)]:
            canvas.draw_circle(x + dx * radius, y + dy * radius, radius * 0.22, palette.SLATE)
        canvas.draw_circle(x, y, radius * 0.2, palette.RED)
    if is_fixed:
        shapes.draw_mesh(canvas, 170, 190, 460, 232, palette.YELLOW)
        return
    canvas.draw_polygon([(420, 512), (720, 512), (780, 574), (440, 574)], palette.DARK_YELLOW)
    for index in range(11):
        canvas.draw_line([(442 + index * 26, 522), (458 + index * 29, 564)], palette.YELLOW, 9)


def draw_distribution_board(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_room(canvas, "#F6EFE2", "#BDB8B6")
    for x in (340, 400, 460):
        canvas.draw_rectangle(x - 9, 0, 18, 100, palette.STEEL)
    canvas.draw_rectangle(268, 98, 280, 310, palette.SHADOW, 14)
    canvas.draw_rectangle(260, 88, 280, 310, palette.STEEL, 14)
    if is_fixed:
        canvas.draw_rectangle(272, 100, 256, 286, "#DCE2EE", 8)
        triangle = [(400, 150), (470, 272), (330, 272), (400, 150)]
        canvas.draw_polygon(triangle, palette.YELLOW)
        canvas.draw_line(triangle, palette.CHARCOAL, 9)
        shapes.draw_lightning(canvas, 400, 228, 34, palette.CHARCOAL)
        canvas.draw_text(400, 316, "400 V", 34, palette.CHARCOAL)
        canvas.draw_rectangle(498, 216, 14, 56, palette.CHARCOAL, 7)
        return
    canvas.draw_rectangle(276, 104, 248, 278, palette.CHARCOAL, 6)
    for y in (124, 196):
        for x in range(292, 500, 37):
            canvas.draw_rectangle(x, y, 31, 54, palette.WHITE, 3)
            canvas.draw_rectangle(x + 8, y + 14, 15, 18, palette.BLUE, 2)
    for x, end_x, end_y, color in [
        (308, 350, 456, palette.RED),
        (382, 296, 420, palette.BLUE),
        (420, 440, 470, palette.GREEN),
        (492, 566, 400, palette.ORANGE),
    ]:
        canvas.draw_circle(end_x, end_y + 7, 7, palette.YELLOW)
        canvas.draw_curve([(x, 252), (x - 30, 340), (end_x + 20, 320), (end_x, end_y)], color, 9)
    shapes.draw_lightning(canvas, 608, 372, 44, palette.DARK_YELLOW)
    canvas.draw_polygon([(90, 268), (220, 268), (206, 480), (62, 480)], palette.LIGHT_STEEL)


def draw_hopper(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_room(canvas, "#B9C7E6", "#8E9BBB")
    shapes.draw_shadow(canvas, 380, 500, 380)
    for x in (262, 478):
        canvas.draw_rectangle(x, 320, 18, 180, palette.SLATE, 3)
    canvas.draw_ellipse(380, 296, 104, 30, "#FFF8E8")
    canvas.draw_polygon([(250, 310), (510, 310), (414, 440), (346, 440)], "#E4E9F3")
    canvas.draw_rectangle(236, 294, 288, 26, palette.STEEL, 8)
    canvas.draw_rectangle(346, 436, 68, 36, palette.STEEL, 4)
    for x, y in [(70, 462), (84, 418), (66, 374)]:
        canvas.draw_rectangle(x, y, 140, 46, "#FFF3D9", 20)
        canvas.draw_text(x + 70, y + 23, "FLOUR", 20, palette.WOOD)
    shapes.draw_worker(canvas, 630, 520)
    if is_fixed:
        canvas.draw_line([(380, 150), (380, 60), (820, 60)], palette.STEEL, 60)
        canvas.draw_polygon([(340, 128), (420, 128), (530, 214), (230, 214)], palette.BLUE)
        canvas.draw_rectangle(222, 208, 316, 18, palette.DARK_BLUE, 6)
        return
    for x, y, radius in [
        (380, 210, 90),
        (280, 190, 70),
        (480, 180, 84),
        (370, 120, 76),
        (570, 220, 64),
    ]:
        canvas.draw_circle(x, y, radius, "#FFF8E8A0")
    canvas.draw_ellipse(390, 536, 180, 22, "#FFF8E8C0")


def draw_desk_cable(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_room(canvas, "#FCEBE4", "#C4C0E0")
    canvas.draw_rectangle(450, 60, 250, 190, palette.WHITE, 8)
    for x in (462, 580):
        canvas.draw_rectangle(x, 72, 108, 166, "#BFE4FA", 3)
    shapes.draw_shadow(canvas, 240, 472, 380)
    for x in (96, 368):
        canvas.draw_rectangle(x, 310, 14, 162, palette.SLATE, 4)
    canvas.draw_rectangle(70, 296, 340, 20, palette.WOOD, 6)
    canvas.draw_rectangle(226, 260, 26, 36, palette.SLATE)
    canvas.draw_rectangle(150, 150, 180, 118, palette.CHARCOAL, 9)
    canvas.draw_rectangle(159, 159, 162, 98, palette.WATER, 4)
    canvas.draw_rectangle(350, 264, 28, 32, palette.RED, 5)
    canvas.draw_rectangle(650, 350, 56, 42, palette.WHITE, 6)
    canvas.draw_rectangle(666, 360, 24, 22, palette.CHARCOAL, 5)
    if is_fixed:
        canvas.draw_line([(678, 392), (678, 421), (388, 421), (388, 322)], palette.WHITE, 15)
        return
    canvas.draw_curve([(300, 316), (310, 470), (120, 560), (330, 548)], palette.ORANGE, 9)
    canvas.draw_curve([(330, 548), (600, 530), (400, 420), (440, 530)], palette.ORANGE, 9)
    canvas.draw_curve([(440, 530), (480, 620), (740, 560), (678, 380)], palette.ORANGE, 9)
    canvas.draw_rectangle(240, 530, 124, 32, palette.WHITE, 8)
    for x in (264, 302, 340):
        canvas.draw_circle(x, 546, 9, palette.SLATE)
