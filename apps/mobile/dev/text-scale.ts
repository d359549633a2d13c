/** Imitates the system's text size, which a browser does not apply. Unlike a device, it ignores each text's maximum. */
export function setTextScale(scale: number): void {
  const style = document.createElement('style');
  // react-native-web gives every root Text a `dir` attribute. Icons are glyphs of a font, and do not scale.
  style.textContent = `#root [dir='auto']:not([style*='ionicons']), #root input { zoom: ${scale}; }`;
  document.head.append(style);
}
