import { z } from 'zod';
import { loadDishEntries, loadEntries } from '../compiler/loadSources.js';
import { parseEntries } from '../compiler/problems.js';
import { TABLE_COLORS } from './palette.js';

const options = z.record(z.string(), z.unknown());
const layers = z.lazy(() => z.array(z.tuple([z.string(), options.optional(), layers.optional()])));

const sceneSchema = z.strictObject({
  template: z.tuple([z.string(), options.optional()]).optional(),
  layers: layers.default([]),
  extras: layers.default([]),
  table: z.enum(Object.keys(TABLE_COLORS)).optional(),
  napkin: options.optional(),
  utensil: z.string().optional(),
});

/** Returns a tray scene for each set meal that has neither a `picture` nor a scene of its own. */
function createTrayEntries(dishEntries, sceneIds) {
  const pictureIds = new Map(dishEntries.map(({ id, fields }) => [id, fields.picture]));
  return dishEntries
    .filter(({ id, fields }) => fields.setMeal && !fields.picture && !sceneIds.has(id))
    .map(({ id, file, fields }) => {
      const scenes = Object.keys(fields.setMeal).map((dishId) => pictureIds.get(dishId) ?? dishId);
      return { id, file, fields: { template: ['tray', { scenes, utensil: fields.cuisine === 'western' ? 'fork' : 'chopsticks' }] } };
    });
}

/**
 * Returns a Map from picture id to parsed scene.
 * @throws {SourceError} On an invalid scene or a repeated id.
 */
export function loadScenes() {
  const entries = loadEntries('pictures');
  const trayEntries = createTrayEntries(loadDishEntries(), new Set(entries.map(({ id }) => id)));
  return new Map(parseEntries([...entries, ...trayEntries], sceneSchema).map((scene) => [scene.id, scene]));
}
