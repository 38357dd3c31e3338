import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { findSyntaxErrors } from './findSyntaxErrors';

const SOURCES = {
  swift: {
    'valid.swift': 'func add(a: Int) -> Int {\n  return max(a, 1)\n}\n',
    'missingBrace.swift': 'func add(a: Int) -> Int {\n  return max(a, 1)\n',
    'missingParenthesis.swift': 'func add(a: Int) -> Int {\n  return max(a, 1\n}\n',
    'strayToken.swift': 'func add(a: Int) -> Int {\n  let = = a\n}\n',
  },
  kotlin: {
    'valid.kt': 'fun add(a: Int): Int {\n  return max(a, 1)\n}\n',
    'missingBrace.kt': 'fun add(a: Int): Int {\n  return max(a, 1)\n',
    'missingParenthesis.kt': 'fun add(a: Int): Int {\n  return max(a, 1\n}\n',
    'strayToken.kt': 'fun add(a: Int): Int {\n  val = = a\n}\n',
  },
};

const directory = mkdtempSync(path.join(tmpdir(), 'wayreel-syntax-'));
afterAll(() => rmSync(directory, { recursive: true }));

it.each(['swift', 'kotlin'] as const)('reports exactly the invalid %s files', (language) => {
  const names = Object.keys(SOURCES[language]);
  const files = names.map((name) => path.join(directory, name));
  names.forEach((name, index) => writeFileSync(files[index], SOURCES[language][name]));

  const errors = findSyntaxErrors(language, files);

  const reportedNames = names.filter((name) => errors.some((error) => error.includes(name)));
  expect(reportedNames).toEqual(names.filter((name) => !name.startsWith('valid')));
});
