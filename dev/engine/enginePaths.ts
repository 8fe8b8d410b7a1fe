import path from 'node:path';

export const ENGINE_DIRECTORY = path.resolve(__dirname, '../../engine');
export const BUILD_DIRECTORY = path.join(ENGINE_DIRECTORY, 'build/node');
export const ADDON_PATH = path.join(BUILD_DIRECTORY, 'undertone.node');
