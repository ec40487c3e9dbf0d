import { resolve } from 'node:path';

export function resolveProjectPath(relativePath: string): string {
  return resolve(import.meta.dirname, '../../..', relativePath);
}
