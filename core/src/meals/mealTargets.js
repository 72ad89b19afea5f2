// A target is `{date, slot}`. Meals, logs and plan entries all have these two fields.
import { compareStrings } from '../collections.js';
import { SLOTS } from '../constants.js';

/** Returns whether `first` and `second` have the same date and slot. */
export const isSameTarget = (first, second) =>
  first.date === second.date && first.slot === second.slot;

/** Orders targets by date, then by slot. */
export const compareTargets = (first, second) =>
  compareStrings(first.date, second.date) || SLOTS.indexOf(first.slot) - SLOTS.indexOf(second.slot);
