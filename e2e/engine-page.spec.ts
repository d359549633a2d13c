import { expect, test } from '@playwright/test';

import { createCSharpScript, createFSharpScript } from '../tests/engine/support/programs';
import { createBrowserEngine } from '../tests/webkit/support/browser-engine';

const SCRIPTS = {
  csharp: (value: number) => createCSharpScript(`var x = ${value};\nConsole.Write(x);`),
  fsharp: (value: number) => createFSharpScript(`let x = ${value}\nprintf "%d" x`),
};

for (const [language, createScript] of Object.entries(SCRIPTS)) {
  test(`the ${language} compiler starts from its snapshot and takes shortcuts`, async ({ page }) => {
    const engine = await createBrowserEngine({
      navigate: (url) => page.goto(url),
      evaluate: (expression) => page.evaluate(expression),
      close: () => page.close(),
    });
    try {
      await engine.load();
      await engine.run(createScript(2));
      const { output, built } = await engine.run(createScript(4));

      expect([output, built.strategy]).toEqual(['4', 'literalPatch']);
      // Only a normal start loads the compiler's own assembly.
      expect(engine.requestedPaths.filter((path) => path.includes('Twosharp.Compiler'))).toEqual([]);
    } finally {
      engine.close();
    }
  });
}
