import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = '../android/app/src/main/res';
const IOS_ASSETS = '../ios/Dawnate/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

// Keeps the mark inside the 66 dp circle that no launcher mask clips.
const ADAPTIVE_MARK_FRACTION = 0.48;
const LAUNCH_MARK_FRACTION = 0.45;
const IOS_MARK_FRACTION = 0.68;

function resolvePath(relativePath) {
  return path.join(import.meta.dirname, relativePath);
}

const backgroundSvg = await readFile(resolvePath('icons/background.svg'));
const markSvg = await readFile(resolvePath('icons/mark.svg'), 'utf8');
const whiteMarkSvg = markSvg.replaceAll(/#[0-9A-F]{6}/g, '#FFFFFF');

function renderBackground(sizePx) {
  return sharp(backgroundSvg).resize(sizePx);
}

function renderMark(svg, sizePx, markFraction) {
  const marginPx = Math.round((sizePx * (1 - markFraction)) / 2);
  return sharp(Buffer.from(svg))
    .resize(sizePx - 2 * marginPx)
    .extend({
      top: marginPx,
      bottom: marginPx,
      left: marginPx,
      right: marginPx,
      background: 'transparent',
    });
}

function renderLaunchMark(scale) {
  return renderMark(markSvg, 288 * scale, LAUNCH_MARK_FRACTION);
}

async function writeImage(relativePath, image) {
  const filePath = resolvePath(relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await image
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(filePath);
}

async function writeAndroidImages(density, scale) {
  const layerPx = 108 * scale;
  const renderLayer = svg => renderMark(svg, layerPx, ADAPTIVE_MARK_FRACTION);
  const images = [
    ['mipmap', 'ic_launcher_background', renderBackground(layerPx)],
    ['mipmap', 'ic_launcher_foreground', renderLayer(markSvg)],
    ['mipmap', 'ic_launcher_monochrome', renderLayer(whiteMarkSvg)],
    ['drawable', 'ic_notification', renderMark(whiteMarkSvg, 24 * scale, 1)],
    ['drawable', 'launch_mark', renderLaunchMark(scale)],
  ];
  for (const [type, name, image] of images) {
    await writeImage(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      image,
    );
  }
}

async function writeIosImages() {
  const mark = await renderMark(markSvg, 1024, IOS_MARK_FRACTION).toBuffer();
  // The App Store refuses an icon with an alpha channel.
  const icon = renderBackground(1024)
    .composite([{ input: mark }])
    .removeAlpha();
  await writeImage(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, icon);
  for (const scale of IOS_SCALES) {
    await writeImage(
      `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
      renderLaunchMark(scale),
    );
  }
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  await writeAndroidImages(density, scale);
}
await writeIosImages();
