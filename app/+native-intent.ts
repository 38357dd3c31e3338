import { getOpenFilePath } from '../src/utils/openFileLink';

export function redirectSystemPath({ path }: { path: string }): string {
  return getOpenFilePath(path) ?? path;
}
