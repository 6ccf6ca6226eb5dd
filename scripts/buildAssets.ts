/** Builds the committed fonts and icons in `assets/`, `android/` and `ios/` from their sources. */
import { readFileSync } from 'node:fs';

import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import subsetFont from 'subset-font';

import { ICON_NAMES } from '../src/constants/icons';
import { buildPhoneIcons } from './buildAssets/phoneIcons';
import { renderPng } from './buildAssets/renderPng';
import { writeAsset } from './buildAssets/writeAsset';
import { runMain } from './process/runMain';

const ICON_FONT = '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
const INTER_PACKAGE = '@expo-google-fonts/inter';
const INTER_WEIGHTS = { Regular: 400, Medium: 500, SemiBold: 600 };

/** Latin, Greek and Cyrillic; Vietnamese; punctuation, arrows and mathematical signs. */
const TEXT_CODE_POINT_RANGES = [
  [0x20, 0x52f],
  [0x1e00, 0x1eff],
  [0x2000, 0x22ff],
];

/** A `fullBleed` icon has square corners, because the system applies its own mask. */
const ICONS = [
  { name: 'icon-192', size: 192, fullBleed: false },
  { name: 'icon-512', size: 512, fullBleed: false },
  { name: 'icon-maskable-512', size: 512, fullBleed: true },
  { name: 'apple-touch-icon', size: 180, fullBleed: true },
];

function readPackageFile(specifier: string): Buffer {
  return readFileSync(require.resolve(specifier));
}

async function writeWebFont(family: string, font: Buffer, codePoints: number[]): Promise<void> {
  const text = String.fromCodePoint(...codePoints);
  writeAsset(
    `assets/fonts/web/${family}.woff2`,
    await subsetFont(font, text, { targetFormat: 'woff2' }),
  );
}

async function buildFonts(): Promise<void> {
  const textCodePoints = TEXT_CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  for (const [style, weight] of Object.entries(INTER_WEIGHTS)) {
    const font = readPackageFile(`${INTER_PACKAGE}/${weight}${style}/Inter_${weight}${style}.ttf`);
    writeAsset(`assets/fonts/native/Inter-${style}.ttf`, font);
    await writeWebFont(`Inter-${style}`, font, textCodePoints);
  }
  writeAsset('assets/fonts/Inter-LICENSE.txt', readPackageFile(`${INTER_PACKAGE}/LICENSE_FONT`));

  const iconCodePoints = ICON_NAMES.map((name) => glyphMap[name]);
  await writeWebFont('MaterialDesignIcons', readPackageFile(ICON_FONT), iconCodePoints);
}

function buildIcons(): void {
  const roundedSvg = readFileSync('assets/icon.svg', 'utf8');
  const fullBleedSvg = roundedSvg.replace(/ rx="\d+"/, '');
  for (const { name, size, fullBleed } of ICONS) {
    writeAsset(`assets/icons/${name}.png`, renderPng(fullBleed ? fullBleedSvg : roundedSvg, size));
  }
  buildPhoneIcons(roundedSvg, fullBleedSvg);
}

runMain(async () => {
  buildIcons();
  await buildFonts();
});
