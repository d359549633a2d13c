import { z } from 'zod';

import { languageSchema } from './program';

/** A link to another symbol in a page's Markdown is this prefix and the URI-encoded documentation id. */
export const DOCUMENTATION_LINK_PREFIX = 'symbol:';

const documentationLinkSchema = z.object({
  documentationId: z.string(),
  /** Qualified by the containing type, such as `Math.Max`. */
  name: z.string(),
  namespace: z.string(),
  signature: z.string(),
  summary: z.string(),
});
export type DocumentationLink = z.infer<typeof documentationLinkSchema>;

const documentationPageSchema = z.object({
  /** Null for one of the user's symbols. */
  symbol: documentationLinkSchema.nullable(),
  markdown: z.string(),
  containingType: documentationLinkSchema.nullable(),
  /** The members of a type, or the other overloads of a member. */
  related: z.array(documentationLinkSchema),
});
export type DocumentationPage = z.infer<typeof documentationPageSchema>;

export const documentationRequestSchemas = [
  z.object({
    type: z.literal('getDocumentation'),
    requestId: z.string(),
    documentationId: z.string().optional(),
    documentationXml: z.string().optional(),
  }),
  z.object({
    type: z.literal('searchDocumentation'),
    requestId: z.string(),
    query: z.string(),
    language: languageSchema,
  }),
] as const;

export const documentationMessageSchemas = [
  z.object({
    type: z.literal('documentation'),
    requestId: z.string(),
    page: documentationPageSchema.nullable(),
  }),
  z.object({
    type: z.literal('documentationResults'),
    requestId: z.string(),
    results: z.array(documentationLinkSchema),
  }),
] as const;
