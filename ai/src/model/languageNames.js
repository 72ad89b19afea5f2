const displayNames = new Intl.DisplayNames('en', { type: 'language' });

/** Returns the English name of `language` for a prompt: "Simplified Chinese". */
export const getLanguageName = (language) => displayNames.of(language);
