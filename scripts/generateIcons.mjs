/**
 * Writes a font and a glyph map with only the Ionicons whose names occur as strings in src/.
 * With --check, fails if the stored glyph map lacks one of them.
 */
import fs from 'node:fs';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const GLYPH_MAP_PATH = 'assets/icons/glyphMap.json';
const FONT_PATH = 'assets/icons/Ionicons.ttf';

function readSourceText() {
  return fs
    .readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test)\.jsx?$/.test(path))
    .map((path) => fs.readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
}

function selectGlyphs() {
  const sourceText = readSourceText();
  const glyphMap = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');
  return Object.entries(glyphMap).filter(
    ([name]) => sourceText.includes(`'${name}'`) || sourceText.includes(`"${name}"`),
  );
}

function checkGlyphs(glyphs) {
  const storedGlyphMap = JSON.parse(fs.readFileSync(GLYPH_MAP_PATH));
  const missingNames = glyphs.map(([name]) => name).filter((name) => !(name in storedGlyphMap));
  if (missingNames.length > 0) {
    throw new Error(`${FONT_PATH} lacks ${missingNames.join(', ')}. Run npm run generate-icons.`);
  }
}

async function writeGlyphs(glyphs) {
  const fontPath = require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  fs.writeFileSync(FONT_PATH, await subsetFont(fs.readFileSync(fontPath), characters));
  fs.writeFileSync(GLYPH_MAP_PATH, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
}

if (process.argv.includes('--check')) checkGlyphs(selectGlyphs());
else await writeGlyphs(selectGlyphs());
