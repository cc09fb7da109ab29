/** Raise it with any change to what a record parses to: stored dives are then parsed again. */
export const PARSER_VERSION = 1;
