"""Scenes of storage and traffic. Each draws the hazard, or its fix when is_fixed is true."""

from . import palette, shapes
from .canvas import Canvas


def draw_fire_exit(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_room(canvas, "#E6EEF6", "#B4BFD2")
    shapes.draw_sign(canvas, 400, 52, "FIRE EXIT", palette.GREEN)
    canvas.draw_rectangle(250, 122, 300, 308, palette.SLATE, 4)
    for x in (262, 402):
        canvas.draw_rectangle(x, 134, 136, 296, palette.GREEN)
        canvas.draw_rectangle(x + 38, 160, 60, 84, "#D5F1FF", 6)
        canvas.draw_rectangle(x + 14, 290, 108, 14, palette.WHITE, 7)
        canvas.draw_rectangle(x, 394, 136, 36, palette.DARK_GREEN)
    canvas.draw_rectangle(600, 230, 46, 46, palette.RED, 6)
    canvas.draw_rectangle(611, 243, 24, 20, palette.WHITE, 3)
    if is_fixed:
        for index in range(1, 6):
            top_x, bottom_x = 250 + index * 50, 170 + index * 77
            canvas.draw_line([(top_x, 440), (bottom_x, 556)], palette.YELLOW, 10)
        outline = [(250, 438), (550, 438), (630, 560), (170, 560), (250, 438)]
        canvas.draw_line(outline, palette.YELLOW, 12)
        shapes.draw_sign(canvas, 126, 220, "KEEP CLEAR", palette.BLUE)
        return
    shapes.draw_shadow(canvas, 400, 524, 460)
    shapes.draw_pallet(canvas, 205, 496, 290)
    for x, y in [(210, 412), (304, 412), (398, 412), (222, 328), (316, 328), (272, 244)]:
        shapes.draw_carton(canvas, x, y, 92, 84)
    shapes.draw_carton(canvas, 505, 428, 110, 98)
    shapes.draw_carton(canvas, 412, 346, 78, 66)


def draw_forklift_route(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_room(canvas, "#E9E6F7", "#B7B9D0")
    canvas.draw_rectangle(110, 70, 380, 360, palette.STEEL, 6)
    for y in range(82, 420, 29):
        canvas.draw_rectangle(122, y, 356, 25, "#D5DAE8")
    if is_fixed:
        canvas.draw_polygon([(570, 430), (710, 430), (800, 600), (590, 600)], palette.GREEN)
        shapes.draw_sign(canvas, 650, 130, "WALKWAY", palette.BLUE)
    x = 60 if is_fixed else 130
    shapes.draw_shadow(canvas, x + 200, 522, 430)
    cab = [(x + 70, 400), (x + 76, 250), (x + 190, 250), (x + 232, 400)]
    canvas.draw_line(cab, palette.CHARCOAL, 13)
    canvas.draw_rectangle(x + 96, 226, 24, 19, palette.ORANGE, 7)
    canvas.draw_line([(x + 100, 336), (x + 106, 386), (x + 150, 386)], palette.SLATE, 18)
    canvas.draw_line([(x + 212, 390), (x + 186, 342)], palette.SLATE, 8)
    canvas.draw_rectangle(x, 386, 256, 104, palette.YELLOW, 24)
    canvas.draw_rectangle(x, 452, 256, 38, palette.DARK_YELLOW, 12)
    for wheel_x in (x + 56, x + 200):
        canvas.draw_circle(wheel_x, 486, 38, palette.CHARCOAL)
        canvas.draw_circle(wheel_x, 486, 16, palette.LIGHT_STEEL)
    canvas.draw_rectangle(x + 256, 216, 18, 284, palette.SLATE, 4)
    shapes.draw_pallet(canvas, x + 280, 452, 130)
    shapes.draw_carton(canvas, x + 284, 366, 122, 86)
    shapes.draw_carton(canvas, x + 292, 292, 104, 74)
    shapes.draw_worker(canvas, 670 if is_fixed else 626, 524)
    if is_fixed:
        for post_x, floor_y in [(528, 450), (546, 510), (564, 580)]:
            canvas.draw_rectangle(post_x - 11, floor_y - 120, 22, 120, palette.YELLOW, 10)
            canvas.draw_rectangle(post_x - 11, floor_y - 92, 22, 22, palette.CHARCOAL)
        return
    for start, end in [
        ((560, 268), (536, 240)),
        ((584, 236), (574, 200)),
        ((626, 226), (630, 190)),
    ]:
        canvas.draw_line([start, end], palette.RED, 9)
    for y in (404, 434, 464):
        canvas.draw_line([(40, y), (106, y)], palette.WHITE, 7)


def draw_storage_rack(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_room(canvas, "#DDF0F7", "#A9C2D3")
    shapes.draw_shadow(canvas, 400, 484, 600)
    for x in (130, 392, 654):
        canvas.draw_rectangle(x, 40, 18, 444, palette.BLUE, 3)
        for y in range(56, 470, 26):
            canvas.draw_circle(x + 9, y, 3, palette.DARK_BLUE)
    for y in (190, 370):
        canvas.draw_rectangle(130, y, 542, 18, palette.ORANGE, 3)
        for x in (166, 428):
            shapes.draw_pallet(canvas, x, y - 28, 208)
            shapes.draw_carton(canvas, x + 4, y - 118, 98, 90)
            if is_fixed or (x, y) != (428, 190):
                shapes.draw_carton(canvas, x + 106, y - 118, 98, 90)
    if is_fixed:
        shapes.draw_mesh(canvas, 140, 52, 522, 140, palette.DARK_GREEN)
        return
    for x in (548, 580, 612):
        canvas.draw_line([(x, 120), (x - 6, 176)], palette.RED, 7)
    shapes.draw_shadow(canvas, 480, 552, 260)
    canvas.draw_polygon([(420, 466), (540, 428), (574, 526), (452, 560)], palette.CARDBOARD)
    canvas.draw_polygon([(420, 466), (452, 560), (392, 548), (372, 484)], palette.DARK_CARDBOARD)
    canvas.draw_line([(482, 452), (494, 488)], "#F7DDB2", 14)
    for x, y in [(320, 536), (262, 556), (346, 568)]:
        canvas.draw_rectangle(x, y, 44, 24, palette.WHITE, 6)
        canvas.draw_rectangle(x + 10, y, 24, 24, palette.RED)


def draw_extinguisher(canvas: Canvas, is_fixed: bool) -> None:
    shapes.draw_room(canvas, "#FBEFDD", "#CDBFAE")
    shapes.draw_sign(canvas, 400, 40, "FIRE POINT", palette.RED)
    canvas.draw_rectangle(316, 110, 168, 290, palette.WHITE, 14)
    canvas.draw_rectangle(372, 190, 56, 16, palette.STEEL, 4)
    x, y = (400, 186) if is_fixed else (480, 340)
    if not is_fixed:
        canvas.draw_line([(372, 226), (404, 268)], palette.STEEL, 12)
        shapes.draw_shadow(canvas, x, y + 196, 190)
    canvas.draw_curve(
        [(x, y - 20), (x - 80, y - 30), (x - 72, y + 60), (x - 68, y + 130)], palette.CHARCOAL, 12
    )
    canvas.draw_rectangle(x - 13, y - 36, 26, 44, palette.STEEL, 4)
    canvas.draw_line([(x + 54, y - 58), (x - 8, y - 38), (x + 54, y - 28)], palette.CHARCOAL, 10)
    body_color = palette.RED if is_fixed else "#C2574F"
    canvas.draw_rectangle(x - 48, y, 96, 120, body_color, 44)
    canvas.draw_rectangle(x - 48, y + 50, 96, 146, body_color, 14)
    canvas.draw_rectangle(x - 32, y + 66, 64, 70, palette.WHITE, 6)
    for line_y in (82, 98, 114):
        canvas.draw_rectangle(x - 22, y + line_y, 44, 6, palette.LIGHT_STEEL, 3)
    canvas.draw_circle(x, y - 12, 15, palette.WHITE)
    canvas.draw_circle(x, y - 12, 9, palette.GREEN if is_fixed else palette.RED)
    if is_fixed:
        canvas.draw_rectangle(x + 22, y - 14, 26, 38, palette.GREEN, 5)
        return
    for dx, dy, radius in [
        (-24, 174, 21),
        (4, 182, 14),
        (30, 160, 16),
        (24, 44, 13),
        (-30, 68, 12),
    ]:
        canvas.draw_circle(x + dx, y + dy, radius, palette.RUST)
