import { PNG } from 'pngjs';
import { renderPng } from './renderPng';
import { writeAsset } from './writeAsset';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Nilas/Assets.xcassets';

/** Pixels for each dp. */
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;
const ADAPTIVE_LAYER_DP = 108;
const ANDROID_LAUNCH_MARK_DP = 288;
const IOS_ICON_PIXELS = 1024;
const IOS_LAUNCH_MARK_POINTS = 192;

function hideElement(svg: string, elementId: 'background' | 'mark'): string {
  return svg.replace(`id="${elementId}"`, '$& display="none"');
}

/** Android shows only the central two thirds of an adaptive layer or a launch icon. */
function addMaskMargin(svg: string): string {
  return svg.replace('viewBox="0 0 1024 1024"', 'viewBox="-256 -256 1536 1536"');
}

/** App Store Connect refuses an icon with an alpha channel, even an opaque one. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: 2 });
}

function buildAndroidIcons(roundedSvg: string, fullBleedSvg: string): void {
  const backgroundSvg = hideElement(fullBleedSvg, 'mark');
  const markSvg = addMaskMargin(hideElement(fullBleedSvg, 'background'));
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const pathPrefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    writeAsset(`${pathPrefix}.png`, renderPng(roundedSvg, LEGACY_ICON_DP * scale));
    writeAsset(`${pathPrefix}_background.png`, renderPng(backgroundSvg, ADAPTIVE_LAYER_DP * scale));
    writeAsset(`${pathPrefix}_foreground.png`, renderPng(markSvg, ADAPTIVE_LAYER_DP * scale));
  }
  writeAsset(
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`,
    renderPng(markSvg, ANDROID_LAUNCH_MARK_DP * ANDROID_DENSITIES.xxxhdpi),
  );
}

function buildIosIcons(fullBleedSvg: string): void {
  writeAsset(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    removeAlphaChannel(renderPng(fullBleedSvg, IOS_ICON_PIXELS)),
  );
  for (const scale of [2, 3]) {
    writeAsset(
      `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
      renderPng(hideElement(fullBleedSvg, 'background'), IOS_LAUNCH_MARK_POINTS * scale),
    );
  }
}

/** Writes the icons and launch images into android/ and ios/. */
export function buildPhoneIcons(roundedSvg: string, fullBleedSvg: string): void {
  buildAndroidIcons(roundedSvg, fullBleedSvg);
  buildIosIcons(fullBleedSvg);
}
