import type { en } from './en';

/** The English dictionary's shape, which every other language must match. */
export type Words = typeof en;
