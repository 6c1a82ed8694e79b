// Writes the licence texts of the app's fonts and direct dependencies, which the Licences screen shows.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const OUTPUT_PATH = 'app/screens/About/licences.json';
const FONT_NAMES = ['Raleway', 'Roboto'];

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function readParagraphs(path) {
  const paragraphs = readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readPackageLicence(name) {
  const directory = `node_modules/${name}`;
  const { license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  const fileName = readdirSync(directory).find((candidate) => /^licen[cs]e/i.test(candidate));
  const text = fileName
    ? readParagraphs(`${directory}/${fileName}`)
    : `${license}: https://www.npmjs.com/package/${name}`;
  return { name, licence: license, text };
}

function readFontLicence(name) {
  return { name, licence: 'OFL-1.1', text: readParagraphs(`app/assets/fonts/${name}-OFL.txt`) };
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const licences = [...FONT_NAMES.map(readFontLicence), ...Object.keys(dependencies).map(readPackageLicence)];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
