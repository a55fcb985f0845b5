import { DARK_COLORS, LIGHT_COLORS, type ColorName, type Colors, type Tone } from '../tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;
const TONES: Tone[] = ['blue', 'violet', 'amber', 'green', 'red', 'slate'];
const SURFACES: ColorName[] = ['page', 'card', 'inset'];

/** A text colour, and the backgrounds below it from the bottom up. */
type TextPair = [ColorName, ColorName[]];

const TEXT_PAIRS: TextPair[] = [
  ...SURFACES.flatMap((surface) =>
    (['text', 'muted', ...TONES] as const).map((color): TextPair => [color, [surface]]),
  ),
  ...TONES.flatMap((tone): TextPair[] => [
    [tone, ['card', `${tone}Tint`]],
    [tone, ['page', `${tone}Tint`]],
  ]),
  ['white', ['primary']],
  ['white', ['danger']],
  ['white', ['hero', 'heroCircle', 'heroControl']],
  ['heroMuted', ['hero', 'heroCircle', 'heroControl']],
];

/** Red, green and blue from 0 to 255, and alpha from 0 to 1. */
function parseColor(color: string): number[] {
  if (color.startsWith('rgba')) return color.slice('rgba('.length, -1).split(',').map(Number);
  return [...[1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16)), 1];
}

function blendLayers(layers: string[]): number[] {
  return layers
    .map(parseColor)
    .reduce(
      (below, above) => below.map((channel, index) => channel + (above[index] - channel) * above[3]),
      [0, 0, 0],
    );
}

/** The relative luminance of WCAG 2. */
function computeLuminance(layers: string[]): number {
  const [red, green, blue] = blendLayers(layers)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colors: Colors, foreground: ColorName, backgrounds: ColorName[]): number {
  const luminances = [[foreground], backgrounds].map((names) =>
    computeLuminance(names.map((name) => colors[name])),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %j reaches 4.5:1', (color, backgrounds) => {
    expect(computeContrast(colors, color, backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test("an input's outline reaches 3:1", () => {
    expect(computeContrast(colors, 'inputBorder', ['card'])).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
  });
});
