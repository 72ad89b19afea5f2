// Captures the views of `SCENARIOS` into contact sheets. docs/screens.md lists the options.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { LANGUAGES } from '@tsugimeshi/core';
import { getChromiumLaunchOptions } from '../browser/chromium.js';
import exportWebBuild from '../browser/exportWebBuild.js';
import { startWebServer } from '../browser/startWebServer.js';
import { SCENARIOS } from '../views/scenarios.js';
import { listViewNames } from '../views/visitViews.js';
import { startViewBackend, walkScenario } from '../views/walkScenario.js';
import { captureView, DEVICES } from './devices.js';
import { writeContactSheets } from './writeContactSheets.js';
import { writeReadmeImage } from './writeReadmeImage.js';

const { values: options } = parseArgs({
  options: {
    language: { type: 'string', default: LANGUAGES.join() },
    scheme: { type: 'string', default: 'light,dark' },
    device: { type: 'string', default: 'small,phone,tablet' },
    scenario: { type: 'string', default: Object.keys(SCENARIOS).join() },
    view: { type: 'string', default: '.' },
    'font-scale': { type: 'string', default: '1' },
    output: { type: 'string', default: '.cache/screenshots' },
    readme: { type: 'boolean' },
  },
});

function parseListOption(name, allowedValues) {
  const values = options[name].split(',');
  if (values.every((value) => allowedValues.includes(value))) return values;
  throw new Error(`--${name} is "${options[name]}"; expected any of ${allowedValues.join()}`);
}

const languages = parseListOption('language', LANGUAGES);
const colorSchemes = parseListOption('scheme', ['light', 'dark']);
const deviceNames = parseListOption('device', Object.keys(DEVICES));
const fontScale = Number(options['font-scale']);
if (!(fontScale > 0))
  throw new Error(`--font-scale is "${options['font-scale']}"; expected a positive number`);
const namePattern = new RegExp(options.view);
const scenarioNames = parseListOption('scenario', Object.keys(SCENARIOS)).filter((name) =>
  listViewNames(SCENARIOS[name].views).some((viewName) => namePattern.test(viewName)),
);
if (scenarioNames.length === 0) throw new Error(`--view "${options.view}" matches no view`);

async function captureLanguage(environment, language) {
  const variantsByDevice = deviceNames.map((deviceName) =>
    colorSchemes.map((colorScheme) => ({ deviceName, colorScheme, captures: [] })),
  );
  const allVariants = variantsByDevice.flat();

  for (const scenarioName of scenarioNames) {
    const scenario = SCENARIOS[scenarioName];
    for (const variants of scenario.hasResponsiveRoutes ? variantsByDevice : [allVariants]) {
      await walkScenario(environment, scenario, {
        language,
        namePattern,
        viewport: DEVICES[variants[0].deviceName].viewport,
        fontScale: fontScale === 1 ? undefined : fontScale,
        async onVisit(page, name) {
          for (const variant of variants)
            variant.captures.push({ name, image: await captureView(page, variant) });
        },
      }).catch((error) => {
        console.error(`Scenario ${scenarioName} failed in ${language}:`, error.message);
        process.exitCode = 1;
      });
    }
  }
  for (const { deviceName, colorScheme, captures } of allVariants) {
    const name = [language, deviceName, colorScheme, `${fontScale}x`].join('-');
    if (captures.length > 0) await writeContactSheets(captures, join(options.output, name));
  }
}

await exportWebBuild();
const environment = {
  browser: await chromium.launch(getChromiumLaunchOptions()),
  backend: await startViewBackend(),
  webServer: await startWebServer(),
};
try {
  if (options.readme) {
    await writeReadmeImage(environment);
  } else {
    await mkdir(options.output, { recursive: true });
    for (const language of languages) await captureLanguage(environment, language);
  }
} finally {
  for (const resource of Object.values(environment)) await resource.close();
}
