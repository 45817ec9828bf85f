const MEBIBYTE = 1024 * 1024;

export const MAX_ATTACHMENT_BYTES = 20 * MEBIBYTE;
export const MAX_PHOTO_PIXEL_COUNT = 4_000_000;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 10_000;

/** Upper bounds that keep every sum and product within `Number.MAX_SAFE_INTEGER`. */
export const MAX_READING = 9_999_999.9;
export const MAX_COST_MINOR = 99_999_999_999;
export const MAX_FUEL_VOLUME = 9_999;
export const MAX_FUEL_UNIT_PRICE_MILLI = 99_999_999;

/** iOS keeps only 64 pending notifications. */
export const MAX_SCHEDULED_NOTIFICATIONS = 60;
