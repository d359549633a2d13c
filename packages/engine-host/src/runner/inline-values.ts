import type { InlineValue } from '@twosharp/protocol';

const MAX_TEXT_LENGTH = 80;
const LEADING_VALUE_COUNT = 3;

/** Values are shortened step by step, so that the last value and the count stay visible. */
const VALUE_LENGTHS = [MAX_TEXT_LENGTH, 28, 13];

/** In the order of `SiteKind` in `Twosharp.Runtime`, which is the order of a line's values. */
export const SITE_KINDS = ['parameter', 'variable', 'expression', 'return'] as const;

/** What one site in the program has recorded. */
export interface SiteValues {
  path: string;
  line: number;
  column: number;
  kind: (typeof SITE_KINDS)[number];
  isInLambda: boolean;
  label: string;
  watchExpression: string;
  count: number;
  firstValues: string[];
  /** Absent when `firstValues` holds every value. */
  lastValue?: string;
}

/** Cuts text that is composed here. The runner cuts each single value in the same way: see `ValueFormatter`. */
function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** The type name of an enum or an object goes first, since it is the same in all of a site's values. */
function shortenValue(value: string, maxLength: number): string {
  if (value.length <= maxLength) return value;
  return truncateText(value.replace(/^[A-Z]\w*(\.(?=[A-Z]\w*$)| (?=\{))/, ''), maxLength);
}

function formatSite(site: SiteValues, leadingCount: number, valueLength: number): string {
  const { firstValues, lastValue } = site;
  const prefix = site.kind === 'return' ? '→ ' : site.label && `${site.label} = `;
  const shownValues = lastValue === undefined ? firstValues : firstValues.slice(0, leadingCount);
  const ending = lastValue === undefined ? '' : ` … ${shortenValue(lastValue, valueLength)} (${site.count}×)`;
  return prefix + shownValues.map((value) => shortenValue(value, valueLength)).join(', ') + ending;
}

function formatLine(sites: SiteValues[], valueLength: number): string {
  const separator = sites.every(({ count }) => count === 1) ? ', ' : '; ';
  return sites.reduce((text, site) => {
    const siteText = formatSite(site, LEADING_VALUE_COUNT, valueLength);
    return text ? text + (site.kind === 'return' ? ' ' : separator) + siteText : siteText;
  }, '');
}

function composeTexts(sites: SiteValues[]): Pick<InlineValue, 'text' | 'detail'> {
  const [first] = sites;
  // A value without a label reads as the line's result, which a parameter is not.
  const isBare = sites.length === 1 && first?.count === 1 && first.kind !== 'parameter';
  const onlyValue = isBare ? first.firstValues[0] : undefined;
  if (onlyValue !== undefined) {
    const text = truncateText(onlyValue, MAX_TEXT_LENGTH);
    return text === onlyValue ? { text } : { text, detail: onlyValue };
  }

  let text = '';
  for (const valueLength of VALUE_LENGTHS) {
    text = formatLine(sites, valueLength);
    if (text.length <= MAX_TEXT_LENGTH) break;
  }
  text = truncateText(text, MAX_TEXT_LENGTH);
  if (!text.includes('…')) return { text };
  return { text, detail: sites.map((site) => formatSite(site, Infinity, Infinity)).join('\n') };
}

/** A lambda's values would crowd out the result of the statement that contains it. */
function selectShownSites(sites: SiteValues[]): SiteValues[] {
  const byColumn = (left: SiteValues, right: SiteValues) => left.column - right.column;
  const byKind = (left: SiteValues, right: SiteValues) =>
    SITE_KINDS.indexOf(left.kind) - SITE_KINDS.indexOf(right.kind);
  const outerSites = sites.filter((site) => !site.isInLambda);
  // The last sort takes precedence. Sorting by column keeps each lambda's values together.
  return outerSites.length > 0 ? outerSites.sort(byColumn).sort(byKind) : sites.sort(byKind).sort(byColumn);
}

/** Returns one inline value for each line that has sites, ordered by line. */
export function composeInlineValues(sites: SiteValues[]): InlineValue[] {
  const lines = new Map<string, { path: string; line: number; lineSites: SiteValues[] }>();
  for (const site of sites) {
    const key = `${site.line}:${site.path}`;
    const entry = lines.get(key) ?? { path: site.path, line: site.line, lineSites: [] };
    entry.lineSites.push(site);
    lines.set(key, entry);
  }
  return [...lines.values()]
    .sort((left, right) => left.line - right.line || (left.path < right.path ? -1 : 1))
    .map(({ path, line, lineSites }) => {
      const shownSites = selectShownSites(lineSites);
      const watchExpression = shownSites.find((site) => site.watchExpression)?.watchExpression;
      return { path, line, ...composeTexts(shownSites), ...(watchExpression && { watchExpression }) };
    });
}
