import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { prebuildProject } from './prebuildProject';

const PLATFORMS = [
  { name: 'apple', projectFile: 'ios/Podfile', moduleClass: 'DashRecorderModule' },
  {
    name: 'android',
    projectFile: 'android/settings.gradle',
    moduleClass: 'expo.modules.dashrecorder.DashRecorderModule',
  },
];

/** Runs the command that CocoaPods and Gradle use to find the modules to compile. */
function resolveAutolinking(platform: string, directory: string): string {
  return execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: directory, encoding: 'utf8' },
  );
}

const { directory, deleteProject } = prebuildProject();
try {
  for (const { name, projectFile, moduleClass } of PLATFORMS) {
    if (!existsSync(path.join(directory, projectFile))) {
      throw new Error(`expo prebuild did not write ${projectFile}`);
    }
    if (!resolveAutolinking(name, directory).includes(`"${moduleClass}"`)) {
      throw new Error(`Autolinking for ${name} did not find ${moduleClass}`);
    }
    console.log(`${name}: project generated, ${moduleClass} linked`);
  }
} finally {
  deleteProject();
}
