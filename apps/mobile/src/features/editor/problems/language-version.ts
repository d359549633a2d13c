import { type Diagnostic, type LangVersion, langVersionSchema } from '@twosharp/protocol';

/** Returns the version that a "feature is not available" diagnostic advises. Both compilers end it alike. */
export function getAdvisedLangVersion({ message }: Pick<Diagnostic, 'message'>): LangVersion | null {
  const version = /Change the project's language version to "?(\w+)/.exec(message)?.[1];
  return langVersionSchema.safeParse(version?.toLowerCase()).data ?? null;
}
