import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './nativeSources';
import { runExpo } from './runExpo';

/** What `expo prebuild` reads. */
const INPUT_PATHS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src/i18n'];

export interface PrebuiltProject {
  /** Holds ios/ and android/. */
  directory: string;
  deleteProject(): void;
}

/** Generates both native projects in a temporary copy, because prebuild edits package.json. */
export function prebuildProject(env: Record<string, string> = {}): PrebuiltProject {
  const directory = mkdtempSync(path.join(tmpdir(), 'wayreel-prebuild-'));
  const deleteProject = (): void => rmSync(directory, { recursive: true });
  try {
    for (const inputPath of INPUT_PATHS) {
      const source = path.join(PROJECT_DIRECTORY, inputPath);
      cpSync(source, path.join(directory, inputPath), { recursive: true });
    }
    const dependencies = path.join(PROJECT_DIRECTORY, 'node_modules');
    symlinkSync(dependencies, path.join(directory, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install', '--platform', 'all'], directory, env);
  } catch (error) {
    deleteProject();
    throw error;
  }
  return { directory, deleteProject };
}
