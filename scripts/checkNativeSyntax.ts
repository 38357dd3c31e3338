import { findSyntaxErrors } from './findSyntaxErrors';
import { listNativeSources } from './nativeSources';

for (const language of ['swift', 'kotlin'] as const) {
  const files = listNativeSources(language);
  if (files.length === 0) throw new Error(`modules/ has no ${language} files`);
  const errors = findSyntaxErrors(language, files);
  for (const location of errors) console.error(`${location}: syntax error`);
  console.log(`${language}: ${files.length} files parsed, ${errors.length} syntax errors`);
  if (errors.length > 0) process.exitCode = 1;
}
