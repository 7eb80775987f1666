/** In points, from the top left corner of the page as it is read. */
export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A PDF transformation matrix: [a, b, c, d, e, f]. */
export type Matrix = [number, number, number, number, number, number];

export function getBounds(boxes: Box[]): Box {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.top = Math.min(bounds.top, box.top);
    bounds.bottom = Math.max(bounds.bottom, box.bottom);
  }
  return bounds;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenter(box: Box): { x: number; y: number } {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function containsCenter(container: Box, box: Box): boolean {
  const { x, y } = getCenter(box);
  return x > container.left && x < container.right && y > container.top && y < container.bottom;
}

export function areTouching(first: Box, second: Box, tolerance: number): boolean {
  return (
    first.left <= second.right + tolerance &&
    second.left <= first.right + tolerance &&
    first.top <= second.bottom + tolerance &&
    second.top <= first.bottom + tolerance
  );
}
