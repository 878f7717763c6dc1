import { describe, expect, it } from 'vitest';
import { DARK_THEME, LIGHT_THEME, type Tone } from './themes';

/** WCAG 2 relative luminance of #RRGGBB. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function computeContrast(pair: string[]): number {
  const luminances = pair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([LIGHT_THEME, DARK_THEME])(
  'isDark=$isDark',
  ({ colors, tints }) => {
    it('gives text a contrast of at least 4.5 on every surface that carries it', () => {
      const tones = Object.keys(tints) as Tone[];
      const pairs = [
        ...(['text', 'secondary', 'muted', ...tones] as const).flatMap(name =>
          [colors.card, colors.page, colors.inset].map(surface => [
            colors[name],
            surface,
          ]),
        ),
        ...tones.flatMap(tone => [
          [colors.onTone, colors[tone]],
          [tints[tone].foreground, tints[tone].background],
          [colors.text, tints[tone].background],
        ]),
      ];
      expect(pairs.filter(pair => computeContrast(pair) < 4.5)).toEqual([]);
    });

    it('gives an input outline a contrast of at least 3', () => {
      expect(
        computeContrast([colors.inputBorder, colors.card]),
      ).toBeGreaterThan(3);
    });
  },
);
