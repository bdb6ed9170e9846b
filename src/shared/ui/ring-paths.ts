/** The side of the square viewBox that the paths fit. */
export const RINGS_VIEW_SIZE = 100;

const POINTS_PER_RING = 14;
const OUTER_RADIUS = 45;

function getRingPoint(ringFraction: number, pointIndex: number): [x: number, y: number] {
  const angle = (2 * Math.PI * pointIndex) / POINTS_PER_RING;
  const distortion = 0.035 * Math.sin(3 * angle + 1.6 * ringFraction) + 0.025 * Math.sin(2 * angle + 1);
  const radius = OUTER_RADIUS * ringFraction * (1 + distortion);
  // Inner rings sit off-centre, as in a real trunk.
  const offset = 7 * (1 - ringFraction);
  const center = RINGS_VIEW_SIZE / 2;
  return [center - offset + radius * Math.cos(angle), center + offset / 2 + radius * Math.sin(angle)];
}

/** Joins the midpoints of adjacent points with quadratic curves, which gives a smooth closed outline. */
function createRingPath(ringFraction: number): string {
  const formatPoint = (coordinates: number[]): string =>
    coordinates.map((value) => value.toFixed(2)).join(' ');

  function formatMidpoint(index: number): string {
    const [startX, startY] = getRingPoint(ringFraction, index);
    const [endX, endY] = getRingPoint(ringFraction, index + 1);
    return formatPoint([(startX + endX) / 2, (startY + endY) / 2]);
  }

  const curves = Array.from(
    { length: POINTS_PER_RING },
    (_, index) => `Q${formatPoint(getRingPoint(ringFraction, index))} ${formatMidpoint(index)}`,
  );
  return `M${formatMidpoint(-1)}${curves.join('')}Z`;
}

/** Returns SVG path data for `ringCount` tree rings, innermost first. */
export function createRingPaths(ringCount: number): string[] {
  return Array.from({ length: ringCount }, (_, index) => createRingPath((index + 0.6) / (ringCount - 0.4)));
}
