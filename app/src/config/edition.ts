import type { Edition } from '../context/runtime';

/** What a release adds to the app. A store's billing goes here: see docs/phones.md. */
export const edition: Edition = {};
