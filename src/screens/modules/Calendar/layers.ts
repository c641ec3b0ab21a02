/** The two filter chips that are not categories. */
export const DEVICE_LAYER = "device";
export const HOLIDAYS_LAYER = "holidays";

export const DEVICE_COLOR = "#8E8E93";
