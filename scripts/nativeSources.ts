import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');
const EXTENSIONS = { swift: '.swift', kotlin: '.kt' };

export type NativeLanguage = keyof typeof EXTENSIONS;

/** Absolute paths of the local modules' source files. */
export function listNativeSources(language: NativeLanguage): string[] {
  return readdirSync(MODULE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(
      (file) => file.endsWith(EXTENSIONS[language]) && !file.split(path.sep).includes('build'),
    )
    .map((file) => path.join(MODULE_DIRECTORY, file));
}
