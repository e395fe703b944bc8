export type MarkupTool = "circle" | "arrow" | "freehand";

export interface Point {
  x: number;
  y: number;
}

export interface Mark {
  tool: MarkupTool;
  start: Point;
  /** The positions of the finger after `start`. Empty for a tap. */
  points: Point[];
}

export interface Size {
  width: number;
  height: number;
}

/** Marks use a coordinate space of this width, whatever the size of the photo on screen. */
export const MARKUP_WIDTH = 1000;

const MIN_CIRCLE_RADIUS = 70;
const ARROW_HEAD_LENGTH = 70;
const ARROW_HEAD_ANGLE = Math.PI / 6;
const MIN_ARROW_LENGTH = 30;
const DEFAULT_ARROW_OFFSET = 130;

/** The largest size with the aspect ratio of `content` that fits in `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: Math.floor(content.width * scale), height: Math.floor(content.height * scale) };
}

function formatPolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join(" L")}`;
}

function buildEllipsePath(start: Point, end: Point): string {
  const radiusX = Math.max(Math.abs(end.x - start.x) / 2, MIN_CIRCLE_RADIUS);
  const radiusY = Math.max(Math.abs(end.y - start.y) / 2, MIN_CIRCLE_RADIUS);
  const left = (start.x + end.x) / 2 - radiusX;
  const centerY = (start.y + end.y) / 2;
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${left} ${centerY} ${arc} ${2 * radiusX} 0 ${arc} ${-2 * radiusX} 0`;
}

function buildArrowPath(start: Point, tip: Point): string {
  const isTap = Math.hypot(tip.x - start.x, tip.y - start.y) < MIN_ARROW_LENGTH;
  const tail = isTap ? { x: tip.x - DEFAULT_ARROW_OFFSET, y: tip.y - DEFAULT_ARROW_OFFSET } : start;
  const angle = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const getBarb = (offset: number): Point => ({
    x: tip.x - ARROW_HEAD_LENGTH * Math.cos(angle + offset),
    y: tip.y - ARROW_HEAD_LENGTH * Math.sin(angle + offset),
  });
  const head = [getBarb(ARROW_HEAD_ANGLE), tip, getBarb(-ARROW_HEAD_ANGLE)];
  return `${formatPolyline([tail, tip])} ${formatPolyline(head)}`;
}

/** Returns SVG path data. A tap gives a mark of a default size, for users who wear gloves. */
export function buildMarkPath({ tool, start, points }: Mark): string {
  const end = points.at(-1) ?? start;
  switch (tool) {
    case "circle":
      return buildEllipsePath(start, end);
    case "arrow":
      return buildArrowPath(start, end);
    case "freehand":
      // Repeating `start` makes a tap a zero-length segment, which a round cap draws as a dot.
      return formatPolyline([start, start, ...points]);
  }
}
