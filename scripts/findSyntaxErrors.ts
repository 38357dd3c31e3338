import { execFileSync } from 'node:child_process';

import { type NativeLanguage, PROJECT_DIRECTORY } from './nativeSources';

// The parser marks unexpected text as ERROR, and inserts a node without text for a missing token.
const ERROR_NODE = { any: [{ kind: 'ERROR' }, { regex: '^$' }], pattern: '$$NODE' };
const ERROR_RULE = {
  any: [
    { kind: 'source_file', has: { stopBy: 'end', ...ERROR_NODE } },
    { kind: 'ERROR', pattern: '$NODE' },
  ],
};

interface Match {
  file: string;
  metaVariables: { single: { NODE: { range: { start: { line: number } } } } };
}

/** Syntax errors, as `file:line`. Parsing finds no type errors. */
export function findSyntaxErrors(language: NativeLanguage, files: string[]): string[] {
  const rules = JSON.stringify({ id: 'syntax', language, rule: ERROR_RULE });
  const output = execFileSync(
    'npx',
    ['ast-grep', 'scan', '--json', '--inline-rules', rules, ...files],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  return (JSON.parse(output) as Match[]).map(
    ({ file, metaVariables }) => `${file}:${metaVariables.single.NODE.range.start.line + 1}`,
  );
}
