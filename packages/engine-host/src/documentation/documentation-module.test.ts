import { expect, test, vi } from 'vitest';

import { createDocumentationModule } from './documentation-module';

test('completes without summaries when a file cannot be read, and reads it again next time', async () => {
  const read = vi
    .fn()
    .mockRejectedValueOnce(new Error('The file is unavailable.'))
    .mockResolvedValue(new TextEncoder().encode(JSON.stringify({ 'T:System.Math': 'Mathematics.' })));
  const { decorateReply } = createDocumentationModule({ files: { read } });
  const createReply = () => ({
    type: 'completions',
    items: [{ label: 'Math', documentationId: 'T:System.Math', summary: '' }],
  });

  expect((await decorateReply(createReply())).items).toMatchObject([{ label: 'Math', summary: '' }]);
  expect((await decorateReply(createReply())).items).toMatchObject([{ summary: 'Mathematics.' }]);
});
