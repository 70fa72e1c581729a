// Checks the output of `npm run export:phone`. Prints the sizes and exits with 1 on a violation.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

interface PlatformExport {
  bundle: string;
  /** The base name of `path` is the asset's key in assetmap.json. */
  assets: { path: string; ext: string }[];
}

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_SIZE_MB = 6;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\/|node_modules\/react-native-web\//;
const FONT_EXTENSIONS = ['ttf', 'otf'];
const ALLOWED_FONT_NAMES = [
  'Bangers_400Regular',
  'DelaGothicOne_400Regular',
  'MaterialCommunityIcons',
  'SpaceMono_400Regular',
  'SpaceMono_700Bold',
  // The app does not use this font. Every expo-router layout imports it on Android.
  'MaterialSymbols_400Regular',
];

function readJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getSizeMb(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size / 1_000_000;
}

function reportViolation(message: string): void {
  console.error(`  ERROR: ${message}`);
  process.exitCode = 1;
}

function checkBundleSize({ bundle }: PlatformExport): void {
  const sizeMb = getSizeMb(bundle);
  console.log(`  ${sizeMb.toFixed(2)} MB  ${path.basename(bundle)}`);
  if (sizeMb > MAX_BUNDLE_SIZE_MB) reportViolation(`the bundle exceeds ${MAX_BUNDLE_SIZE_MB} MB`);
}

function checkSources({ bundle }: PlatformExport): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  for (const source of sources) {
    if (FORBIDDEN_SOURCE_PATTERN.test(source)) reportViolation(`the bundle contains ${source}`);
  }
}

function checkFonts({ assets }: PlatformExport): void {
  const assetsByHash = readJson<Record<string, { name: string }>>('assetmap.json');
  for (const font of assets.filter((asset) => FONT_EXTENSIONS.includes(asset.ext))) {
    const { name } = assetsByHash[path.basename(font.path)];
    console.log(`  ${getSizeMb(font.path).toFixed(2)} MB  ${name}.${font.ext}`);
    if (!ALLOWED_FONT_NAMES.includes(name)) reportViolation(`${name} is not in ALLOWED_FONT_NAMES`);
  }
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformExport> }>('metadata.json');
for (const platform of ['ios', 'android']) {
  console.log(platform);
  checkBundleSize(fileMetadata[platform]);
  checkSources(fileMetadata[platform]);
  checkFonts(fileMetadata[platform]);
}
