/** A constant, so that rebuilding unchanged content does not change the catalogue version. */
export const STARTER_PUBLISHED_AT = '2027-01-01T00:00:00.000Z';
