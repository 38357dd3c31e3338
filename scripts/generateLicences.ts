import { readFileSync, writeFileSync } from 'node:fs';

import { getProjectLicenses } from 'generate-license-file';

const OUTPUT_PATH = 'src/components/settings/licences.json';

/** These packages keep the font's licence in a second file, which the scan does not read. */
const FONT_PACKAGES = ['@expo-google-fonts/inter', '@expo-google-fonts/space-mono'];

/** The preview workspace and the build tools' binaries for one system, which the app lacks. */
const EXCLUDED_PACKAGES = ['wayreel-preview', 'fsevents', '/-(darwin|linux|win32)-/'];

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

async function readTextsByPackage(): Promise<Map<string, string[]>> {
  const textsByPackage = new Map<string, string[]>();
  const addTexts = (packageName: string, texts: string[]): void => {
    textsByPackage.set(packageName, [...(textsByPackage.get(packageName) ?? []), ...texts]);
  };
  const licences = await getProjectLicenses('./package.json', {
    omitVersions: true,
    exclude: EXCLUDED_PACKAGES,
  });
  for (const { content, notices, dependencies } of licences) {
    for (const packageName of dependencies) addTexts(packageName, [content, ...notices]);
  }
  for (const packageName of FONT_PACKAGES) {
    addTexts(packageName, [readFileSync(`node_modules/${packageName}/LICENSE_FONT`, 'utf8')]);
  }
  return textsByPackage;
}

/** Stores each distinct paragraph once, since most licences differ only in their copyright line. */
async function generateLicences(): Promise<void> {
  const textsByPackage = await readTextsByPackage();
  const paragraphs: string[] = [];
  const packages: Record<string, number[]> = {};
  for (const [packageName, texts] of [...textsByPackage].sort(([a], [b]) => (a < b ? -1 : 1))) {
    packages[packageName] = [...new Set(texts)].flatMap(splitParagraphs).map((paragraph) => {
      if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
      return paragraphs.indexOf(paragraph);
    });
  }
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, paragraphs })}\n`);
  console.log(`Wrote the licences of ${textsByPackage.size} packages to ${OUTPUT_PATH}`);
}

void generateLicences();
