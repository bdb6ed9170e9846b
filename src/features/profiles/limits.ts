export const MAX_PROFILE_COUNT = 200;
export const MAX_DEPENDENT_COUNT = 30;
/** In grapheme clusters, including any " (2)" suffix. */
export const MAX_NAME_LENGTH = 40;
