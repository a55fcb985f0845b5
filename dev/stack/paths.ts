import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
export const PREVIEW_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
/** What `npm run dev` keeps between runs. */
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
export const DEVELOPMENT_ADDRESS_PATH = path.join(DATA_DIRECTORY, 'api-url');
