/** The quick choices of an event note. A note is stored as the text of `labelKey`. */
export const EVENT_PRESETS = [
  { labelKey: 'ahead.event.party', icon: 'beer' },
  { labelKey: 'ahead.event.eatingOut', icon: 'restaurant' },
  { labelKey: 'ahead.event.travel', icon: 'airplane' },
];

/** Returns the preset whose text under the translate function `t` is `eventNote`, or undefined. */
export const findEventPreset = (eventNote, t) =>
  EVENT_PRESETS.find(({ labelKey }) => t(labelKey) === eventNote);
