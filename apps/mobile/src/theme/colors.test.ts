import { darkColors, lightColors } from './colors';

const BACKGROUNDS = ['window', 'group', 'control', 'editor', 'panel', 'selection'].map(
  (name) => `${name}Background`,
);

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s colors', (_scheme, colors) => {
  const getLowestContrast = (name) =>
    Math.min(...BACKGROUNDS.map((background) => getContrast(colors[name], colors[background])));
  const textColorNames = Object.keys(colors).filter(
    (name) => /^syntax|Foreground$/.test(name) && name !== 'primaryButtonForeground',
  );

  it.each(['defaultForeground', 'secondaryForeground'])('gives %s 7:1 on every background', (name) => {
    expect(getLowestContrast(name)).toBeGreaterThanOrEqual(7);
  });

  it.each(textColorNames)('gives %s 4.5:1 on every background', (name) => {
    expect(getLowestContrast(name)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['success', 'warning', 'error', 'primaryButton'])(
    'gives %s text 4.5:1 on its own background',
    (name) => {
      expect(getContrast(colors[`${name}Foreground`], colors[`${name}Background`])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  it('gives control outlines 3:1 on every background', () => {
    expect(getLowestContrast('checkboxBorderColor')).toBeGreaterThanOrEqual(3);
  });
});
