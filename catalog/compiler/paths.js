import { join } from 'node:path';

const CATALOG_DIRECTORY = join(import.meta.dirname, '..');

export const SOURCE_DIRECTORY = join(CATALOG_DIRECTORY, 'sources');
export const FOOD_TABLE_PATH = join(SOURCE_DIRECTORY, 'food-composition.csv');
export const GENERATED_DIRECTORY = join(CATALOG_DIRECTORY, 'generated');
export const PICTURE_DIRECTORY = join(GENERATED_DIRECTORY, 'pictures');
