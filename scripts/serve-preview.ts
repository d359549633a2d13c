// Serves an optimised build of the preview on the port given as the argument, or on a free one for 0.
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { exportPreview } from './export-preview';

const port = Number(process.argv[2] ?? 8099);

const server = createServer(exportPreview()).listen(port, 'localhost', () => {
  console.log(`Twosharp preview: http://localhost:${(server.address() as AddressInfo).port}`);
});
