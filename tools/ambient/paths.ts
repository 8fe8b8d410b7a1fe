import path from 'node:path';

const ASSET_DIRECTORY = path.join(__dirname, '../../src/assets');

export const TOOL_DIRECTORY = __dirname;
export const CATALOGUE_PATH = path.join(ASSET_DIRECTORY, 'ambientCatalogue.json');
export const BUNDLE_DIRECTORY = path.join(ASSET_DIRECTORY, 'sounds');
export const RECORDING_DIRECTORY = path.join(TOOL_DIRECTORY, 'recordings');
export const CACHE_DIRECTORY = path.join(TOOL_DIRECTORY, 'build/cache');
export const HOSTING_DIRECTORY = path.join(TOOL_DIRECTORY, 'build/hosted');
