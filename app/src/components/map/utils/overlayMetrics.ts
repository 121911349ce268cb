/** Text that floats over the map grows less than other text, so that it cannot cover the map. */
export const MAX_OVERLAY_TEXT_SCALE = 1.2;
