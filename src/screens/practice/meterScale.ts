/** Puts the threshold of the medium sensitivity at the top of the dial. */
export const FULL_SCALE_G = 0.6;
const SWEEP_DEGREES = 270;

/** The clockwise angle from the top of the dial to `valueG`. */
export function getDialDegrees(valueG: number): number {
  return SWEEP_DEGREES * (valueG / FULL_SCALE_G - 0.5);
}
