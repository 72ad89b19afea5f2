// Usage: npm run catalog:pictures -- [--sheet SHEET.png] [ID | SOURCE_PATH]...
// Renders the selected pictures (default: all) whose drawing changed.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { listRenderedPictureIds } from '../compiler/loadSources.js';
import { PICTURE_DIRECTORY } from '../compiler/paths.js';
import { createProblemCollector, SourceError } from '../compiler/problems.js';
import { composeScene } from '../illustrations/compose.js';
import { renderContactSheet } from '../illustrations/contactSheet.js';
import { loadScenes } from '../illustrations/loadScenes.js';
import { isRenderedFrom, renderPicture } from '../illustrations/render.js';
import { resolveArgumentPath, runCommand, selectEntries } from './runCommand.js';

const getPicturePath = (id) => join(PICTURE_DIRECTORY, `${id}.webp`);
const readPicture = (id) => readFileSync(getPicturePath(id));

function composeDocuments(selectedScenes, scenes) {
  const problems = createProblemCollector();
  const documents = selectedScenes.flatMap((scene) => {
    try {
      return { id: scene.id, svg: composeScene(scene.id, scenes) };
    } catch (error) {
      // A TypeError comes from a missing option, and only its stack names the part.
      problems.add(
        scene,
        error instanceof TypeError ? error.stack.split('\n', 3).join('\n') : error.message,
      );
      return [];
    }
  });
  problems.throwIfAny();
  return documents;
}

await runCommand(async () => {
  const { values, positionals: selectors } = parseArgs({
    options: { sheet: { type: 'string' } },
    allowPositionals: true,
  });
  const scenes = loadScenes();
  const selectedScenes =
    selectors.length > 0 ? selectEntries([...scenes.values()], selectors) : [...scenes.values()];
  if (selectedScenes.length === 0) {
    throw new SourceError(`No scene matches ${selectors.join(', ')}`);
  }

  const changedDocuments = composeDocuments(selectedScenes, scenes).filter(
    ({ id, svg }) => !existsSync(getPicturePath(id)) || !isRenderedFrom(readPicture(id), svg),
  );
  // The libuv thread pool limits how many pictures sharp renders concurrently.
  await Promise.all(
    changedDocuments.map(async ({ id, svg }) =>
      writeFileSync(getPicturePath(id), await renderPicture(svg)),
    ),
  );
  listRenderedPictureIds()
    .filter((id) => !scenes.has(id))
    .forEach((id) => rmSync(getPicturePath(id)));

  const pictures = selectedScenes.map(({ id }) => ({ id, webp: readPicture(id) }));
  if (values.sheet) {
    writeFileSync(resolveArgumentPath(values.sheet), await renderContactSheet(pictures));
  }
  const totalBytes = pictures.reduce((total, { webp }) => total + webp.length, 0);
  console.log(
    `Rendered ${changedDocuments.length} of ${pictures.length} pictures; they total ${Math.round(totalBytes / 1000)} kB.`,
  );
});
