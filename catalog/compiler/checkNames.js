import { foldText, LANGUAGES } from '@tsugimeshi/core';
import { indexUniqueEntries } from './problems.js';

/** Reports each of `entries` whose name in some language repeats that of an earlier entry. */
export function checkUniqueNames(entries, problems) {
  LANGUAGES.forEach((language, index) =>
    indexUniqueEntries(entries, problems, `${language} name`, (entry) =>
      foldText(entry.names[index].name),
    ),
  );
}

/** Reports `entry` if it cannot be found by typing kana, as a Japanese keyboard first produces. */
export function checkKanaReading(entry, problems) {
  const { name, aliases } = entry.names[LANGUAGES.indexOf('ja')];
  if ([name, ...aliases].every((term) => /\p{sc=Han}/u.test(term))) {
    problems.add(entry, `ja name "${name}" needs an alias in kana`);
  }
}
