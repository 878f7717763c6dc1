import { range } from 'es-toolkit';

const WIDTH_PX = 1200;
const HEIGHT_PX = 900;

/** An SVG picture of crop rows; `variation` (0 to 1) moves the horizon, the farmstead and the crop color. */
export function drawFieldPhoto(variation: number): string {
  const horizonY = 330 + variation * 120;
  const vanishingX = 300 + variation * 600;
  const hue = 105 - variation * 35;
  const rows = range(-45, 46).map(index => {
    const x = vanishingX + index * 150;
    return `<path d="M${vanishingX + index * 14} ${horizonY}L${x - 22} ${HEIGHT_PX}h44z"/>`;
  });
  const trees = range(26).map(
    index =>
      `<circle cx="${(vanishingX + 330 + index * 13) % WIDTH_PX}" cy="${horizonY - 6}" r="${11 + ((index * 7) % 11)}"/>`,
  );
  const clouds = range(6).map(
    index =>
      `<ellipse cx="${(vanishingX + index * 370) % WIDTH_PX}" cy="${60 + index * 38}" rx="${170 - index * 16}" ry="${26 - index * 3}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4f8fd3"/><stop offset="1" stop-color="#dcebf3"/></linearGradient>
    <linearGradient id="crop" x2="0" y2="1"><stop stop-color="hsl(${hue},32%,50%)"/><stop offset="1" stop-color="hsl(${hue},52%,28%)"/></linearGradient>
    <radialGradient id="cloud"><stop offset=".4" stop-color="#fff" stop-opacity=".85"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="${horizonY + 1}" fill="url(#sky)"/>
    <g fill="url(#cloud)">${clouds.join('')}</g>
    <g fill="#34513a">${trees.join('')}</g>
    <path d="M${vanishingX - 220} ${horizonY}v-38l18-12 18 12v38m6 0v-28l14-10 14 10v28" fill="#aeb8bf"/>
    <rect y="${horizonY}" width="100%" height="${HEIGHT_PX - horizonY}" fill="url(#crop)"/>
    <g fill="#33290f" opacity=".5">${rows.join('')}</g>
  </svg>`;
}
