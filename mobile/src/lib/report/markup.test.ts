import { buildMarkPath, fitSize } from "./markup";

const start = { x: 100, y: 100 };

test("a circle fills the dragged rectangle", () => {
  const path = buildMarkPath({ tool: "circle", start, points: [{ x: 500, y: 300 }] });

  expect(path).toBe("M100 200 a200 100 0 1 0 400 0 a200 100 0 1 0 -400 0");
});

test("a tap draws a circle of the minimum radius around it", () => {
  expect(buildMarkPath({ tool: "circle", start, points: [] })).toContain("M30 100 a70 70");
});

test("an arrow has its head at the end of the drag", () => {
  const path = buildMarkPath({ tool: "arrow", start, points: [{ x: 400, y: 100 }] });

  expect(path).toBe("M100 100 L400 100 M339 65 L400 100 L339 135");
});

test("a freehand mark passes through every point", () => {
  const points = [
    { x: 120, y: 90 },
    { x: 150, y: 140 },
  ];

  expect(buildMarkPath({ tool: "freehand", start, points })).toContain("100 100 L120 90 L150 140");
});

test("fitSize keeps the aspect ratio of a portrait photo", () => {
  expect(fitSize({ width: 1500, height: 2000 }, { width: 390, height: 400 })).toEqual({
    width: 300,
    height: 400,
  });
});
