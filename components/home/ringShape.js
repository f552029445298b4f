export const RING_SIZE = 196;

const STROKE = 12;
const RADIUS = (RING_SIZE - STROKE) / 2;
const CENTRE = RING_SIZE / 2;
const HALF_TURN = `A${RADIUS} ${RADIUS} 0 0 1 ${CENTRE}`;

export const RING_LENGTH = 2 * Math.PI * RADIUS;

/** A circle drawn clockwise from the top. */
export const RING_PATH = {
  d: `M${CENTRE} ${CENTRE - RADIUS} ${HALF_TURN} ${CENTRE + RADIUS} ${HALF_TURN} ${CENTRE - RADIUS}`,
  fill: "none",
  strokeWidth: STROKE,
};
