// Renders every launcher, launch screen and notification image from assets/logo.svg.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { BRAND_COLORS } from '../src/theme/tokens';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Swathline/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

interface IconImage {
  path: string;
  sizePx: number;
  /** The side of the logo's viewBox, and the diameter of a circle background, as a fraction of sizePx. */
  logoScale: number;
  background: 'square' | 'circle' | 'none';
}

function listAndroidImages(density: string, scale: number): IconImage[] {
  const getPath = (type: string, name: string) =>
    `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
  return [
    {
      path: getPath('mipmap', 'ic_launcher'),
      sizePx: 48 * scale,
      logoScale: 44 / 48,
      background: 'circle',
    },
    // Also the monochrome layer. Android reads only the alpha channel of that and of ic_notification.
    {
      path: getPath('mipmap', 'ic_launcher_foreground'),
      sizePx: 108 * scale,
      logoScale: 66 / 108,
      background: 'none',
    },
    {
      path: getPath('drawable', 'ic_notification'),
      sizePx: 24 * scale,
      logoScale: 1.4,
      background: 'none',
    },
    {
      path: getPath('drawable', 'launch_logo'),
      sizePx: 288 * scale,
      logoScale: 112 / 288,
      background: 'circle',
    },
  ];
}

const IMAGES: IconImage[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    listAndroidImages(density, scale),
  ),
  {
    path: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    logoScale: 1,
    background: 'square',
  },
  ...[2, 3].map((scale): IconImage => ({
    path: `${IOS_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePx: 112 * scale,
    logoScale: 1,
    background: 'circle',
  })),
];

async function renderImage(
  logoSvg: string,
  { path, sizePx, logoScale, background }: IconImage,
) {
  const logoSizePx = sizePx * logoScale;
  const offsetPx = (sizePx - logoSizePx) / 2;
  const circle = `<circle cx="50%" cy="50%" r="${logoSizePx / 2}" fill="${BRAND_COLORS.background}"/>`;
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
      ${background === 'circle' ? circle : ''}
      <svg x="${offsetPx}" y="${offsetPx}" width="${logoSizePx}" height="${logoSizePx}">${logoSvg}</svg>
    </svg>`,
    ),
  );
  await mkdir(dirname(path), { recursive: true });
  // flatten also removes the alpha channel, which the App Store rejects in an icon.
  await image
    .flatten(background === 'square' && { background: BRAND_COLORS.background })
    .png()
    .toFile(path);
}

async function renderIcons() {
  const logoSvg = await readFile('assets/logo.svg', 'utf8');
  await Promise.all(IMAGES.map(image => renderImage(logoSvg, image)));
}

void renderIcons();
