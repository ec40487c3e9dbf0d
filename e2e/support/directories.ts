import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SCREENSHOTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** Runs that overlap in time each need their own `E2E_DIRECTORY`. */
const RUN_DIRECTORY = path.resolve(ROOT_DIRECTORY, process.env.E2E_DIRECTORY ?? '.data/e2e');
export const APP_EXPORT_DIRECTORY = path.join(RUN_DIRECTORY, 'app');
export const RESULTS_DIRECTORY = path.join(RUN_DIRECTORY, 'results');
