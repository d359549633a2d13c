// Serves an optimised build of the preview on the port given as the argument.
import { createServer } from 'node:http';

import { exportPreview } from './export-preview';

const port = Number(process.argv[2] ?? 8099);

createServer(exportPreview()).listen(port, 'localhost', () => {
  console.log(`Twosharp preview: http://localhost:${port}`);
});
