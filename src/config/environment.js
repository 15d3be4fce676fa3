/* global process */

/** Inlined by Babel from the environment or .env. See docs/phones.md. */
export const API_URL = process.env.DAWNATE_API_URL;
