interface Point {
  x: number;
  y: number;
}

export type Corners = [Point, Point, Point, Point];

/** A run of print: its centre, its size, and its slope in radians, clockwise. */
export interface TextBox extends Point {
  width: number;
  height: number;
  angle: number;
}

const distance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

export function boxOf([topLeft, topRight, bottomRight, bottomLeft]: Corners): TextBox {
  const across = {
    x: topRight.x - topLeft.x + bottomRight.x - bottomLeft.x,
    y: topRight.y - topLeft.y + bottomRight.y - bottomLeft.y,
  };
  return {
    x: (topLeft.x + topRight.x + bottomRight.x + bottomLeft.x) / 4,
    y: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
    width: Math.hypot(across.x, across.y) / 2,
    height: (distance(topLeft, bottomLeft) + distance(topRight, bottomRight)) / 2,
    angle: Math.atan2(across.y, across.x),
  };
}

export function cornersOf({ x, y, width, height, angle }: TextBox): Corners {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const corner = (right: number, down: number) => ({
    x: x + (right * width * cos - down * height * sin) / 2,
    y: y + (right * width * sin + down * height * cos) / 2,
  });
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}

export const leftOf = (box: TextBox) => box.x - box.width / 2;
export const rightOf = (box: TextBox) => box.x + box.width / 2;

export function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;
}

/** The way most of the print runs, from -90 to 90 degrees. Longer runs count for more. */
export function printDirection(boxes: TextBox[]): number {
  let [cos, sin] = [0, 0];
  for (const { width, height, angle } of boxes) {
    // Doubling the angle makes opposite directions agree; a box taller than wide counts against.
    cos += (width - height) * Math.cos(2 * angle);
    sin += (width - height) * Math.sin(2 * angle);
  }
  return (Math.atan2(sin, cos) * 90) / Math.PI;
}
