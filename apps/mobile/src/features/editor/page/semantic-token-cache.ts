import { type SemanticToken, semanticTokenSchema } from '@twosharp/protocol';
import { z } from 'zod';

import { ignoreFailure } from '@/features/projects/storage/document-store';
import { defineProjectDocument } from '@/features/projects/storage/documents';
import type { Services } from '@/services/services';
import { hashText } from '@/state/hash-text';

const colorsDocument = defineProjectDocument({
  name: 'semantic-tokens',
  label: 'code colours',
  version: 1,
  schema: z.object({ fileId: z.string(), textHash: z.number(), tokens: z.array(semanticTokenSchema) }),
});

const SAVE_DELAY_MS = 3000;

/** Stores the colours of the file that was shown last, so that it has them before the compiler has started. */
export class SemanticTokenCache {
  private unsaved: { fileId: string; text: string; tokens: SemanticToken[] } | null = null;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Services,
    private readonly projectId: string,
  ) {}

  async read(fileId: string, text: string): Promise<SemanticToken[] | null> {
    const stored = await colorsDocument.read(this.services, this.projectId);
    return stored?.fileId === fileId && stored.textHash === hashText(text) ? stored.tokens : null;
  }

  write(fileId: string, text: string, tokens: SemanticToken[]): void {
    this.unsaved = { fileId, text, tokens };
    clearTimeout(this.saveTimer);
    this.saveTimer = setTimeout(() => this.flush(), SAVE_DELAY_MS);
  }

  flush(): void {
    clearTimeout(this.saveTimer);
    if (!this.unsaved) return;
    const { fileId, text, tokens } = this.unsaved;
    this.unsaved = null;
    void ignoreFailure(
      colorsDocument.write(this.services, this.projectId, { fileId, textHash: hashText(text), tokens }),
    );
  }
}
