/** How long a touch is ignored on whatever has just come to lie under the finger. */
export const DOUBLE_TAP_GUARD_MS = 300;
