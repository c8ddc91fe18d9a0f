/**
 * Writes the data of the privacy policy and licence screens. With --check, it
 * writes nothing and fails when a file is stale.
 */
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'views/legal';
const FONT_NAMES = ['Bitter', 'Figtree'];

interface Licence {
  name: string;
  licence: string;
  text: string;
}

interface PackageManifest {
  license?: string;
  dependencies?: Record<string, string>;
}

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n').trim();
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readText(path.join(directory, 'package.json')));
}

/** Joins hard-wrapped lines, which would otherwise wrap twice on a phone. */
function readLicenceText(filePath: string): string {
  return readText(filePath)
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function getPolicyParagraphs(): {isHeading: boolean; text: string}[] {
  const [, ...paragraphs] = readText('PRIVACY-POLICY.md').split('\n\n');
  return paragraphs.map(paragraph => ({
    isHeading: paragraph.startsWith('## '),
    text: paragraph.replace(/^## /, ''),
  }));
}

function getPackageLicences(): Licence[] {
  const names = new Set(Object.keys(readManifest('.').dependencies ?? {}));
  const licences: Licence[] = [];
  // Iterating a Set also visits the names that are added meanwhile.
  for (const name of names) {
    const directory = path.join('node_modules', name);
    const {license = '', dependencies = {}} = readManifest(directory);
    const fileName = readdirSync(directory).find(entry =>
      /^licen[cs]e/i.test(entry),
    );
    licences.push({
      name,
      licence: license,
      text: fileName
        ? readLicenceText(path.join(directory, fileName))
        : license,
    });
    // The dependencies of React Native libraries are mostly build tools.
    if (!name.includes('react-native')) {
      Object.keys(dependencies)
        .filter(
          dependency =>
            !dependency.startsWith('@types/') &&
            existsSync(path.join('node_modules', dependency)),
        )
        .forEach(dependency => names.add(dependency));
    }
  }
  return licences.sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

function getFontLicences(): Licence[] {
  return FONT_NAMES.map(name => ({
    name,
    licence: 'OFL-1.1',
    text: readLicenceText(`assets/fonts/${name}-OFL.txt`),
  }));
}

const outputs = {
  'privacyPolicy.generated.json': getPolicyParagraphs(),
  'licences.generated.json': [...getFontLicences(), ...getPackageLicences()],
};

for (const [fileName, data] of Object.entries(outputs)) {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  const json = JSON.stringify(data, null, 2);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, `${json}\n`);
  } else if (readText(filePath) !== json) {
    throw new Error(`${filePath} is stale; run npm run generate:legal`);
  }
}
