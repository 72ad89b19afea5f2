import { checkUniqueNames } from './checkNames.js';
import { compileDishes } from './compileDishes.js';
import { compileIngredients } from './compileIngredients.js';
import { createProblemCollector, parseEntries } from './problems.js';
import { exerciseSchema } from './schemas.js';

function compileExercises(entries) {
  const problems = createProblemCollector();
  const exercises = parseEntries(entries, exerciseSchema);
  checkUniqueNames(exercises, problems);
  problems.throwIfAny();
  return exercises;
}

/**
 * Validates `sources` (from `loadSources`) and derives every figure. It does no I/O.
 * @throws {SourceError} Naming the file and entry of each problem.
 */
export function compileCatalog(sources) {
  const { mainIngredients, foodsByKey } = compileIngredients(sources);
  return {
    ingredients: mainIngredients,
    foodsByKey,
    dishes: compileDishes(sources, foodsByKey),
    exercises: compileExercises(sources.exercises),
    pictureIds: sources.pictureIds,
  };
}
