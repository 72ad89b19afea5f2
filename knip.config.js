export default {
  // The packages are private, so an export that no workspace imports is unused.
  includeEntryExports: true,
  // These exports are loaded by name: by the illustrations' registry, Tinypool and Expo.
  ignoreIssues: {
    'catalog/illustrations/{parts,templates}/*.js': ['exports'],
    'backend/src/services/media/encoderProcess.js': ['exports'],
    '{client,dev}/{metro.config,plugins/*}.cjs': ['exports'],
  },
  // OCR data is resolved by language code. knip assumes expo-updates in every Expo app.
  ignoreDependencies: [/^@tesseract\.js-data\//, 'expo-updates'],
  workspaces: {
    '.': { babel: true },
    ai: { entry: ['**/*.integration.js'] },
    bench: { entry: ['{*,client/*,*/main}.js'] },
    catalog: { entry: ['illustrations/{parts,templates}/*.js'] },
    client: { entry: ['metro.config.cjs', 'plugins/*.cjs'] },
    dev: { entry: ['metro.config.cjs'] },
    tests: { entry: ['**/*.{integration,jest}.js'] },
  },
};
