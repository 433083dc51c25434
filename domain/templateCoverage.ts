import { BUILT_IN } from './builtInCatalogue';
import { foldForSearch } from './search';
import type { TemplateEstimate } from './types';

/** As much of a template as says what it is for. */
export interface TemplateOutline {
  id: string;
  name: string;
  /** Each line's catalogue item, if it has one. */
  itemIds: (string | null)[];
}

const MOST_PER_LABEL = 3;
const MAIN_SUBJECT_FOCUS = 0.2;

const LABEL_BY_ITEM = new Map(BUILT_IN.items.map((item) => [item.id, item.modelLabel]));

const wordsOf = (text: string) => foldForSearch(text).match(/[a-z]+/g) ?? [];

const LABEL_BY_KEYWORD = new Map(
  Object.entries(BUILT_IN.labels).flatMap(([label, { keywords }]) =>
    keywords.map((keyword) => [wordsOf(keyword).join(' '), label] as const),
  ),
);

const LONGEST_KEYWORD = Math.max(...[...LABEL_BY_KEYWORD.keys()].map((keyword) => keyword.split(' ').length));

/** A keyword inside a longer one does not count, so "Cooker hood" names no cooker. */
export function labelsInName(name: string): Set<string> {
  const words = wordsOf(name);
  const labels = new Set<string>();
  let matchedUpTo = 0;
  for (let start = 0; start < words.length; start++) {
    const longest = Math.min(words.length, start + LONGEST_KEYWORD);
    for (let end = longest; end > Math.max(start, matchedUpTo); end--) {
      const label = LABEL_BY_KEYWORD.get(words.slice(start, end).join(' '));
      if (label === undefined) continue;
      labels.add(label);
      matchedUpTo = end;
    }
  }
  return labels;
}

/**
 * How much a template is about each thing that it covers: 1 for naming it, plus its share of the lines, divided
 * by the number of things covered. A tap swap therefore outranks a whole bathroom for a tap.
 */
function focusByLabel(name: string, itemIds: TemplateOutline['itemIds']): Map<string, number> {
  const weights = new Map([...labelsInName(name)].map((label) => [label, 1]));
  for (const id of itemIds) {
    const label = id && LABEL_BY_ITEM.get(id);
    if (label) weights.set(label, (weights.get(label) ?? 0) + 1 / itemIds.length);
  }
  return new Map([...weights].map(([label, weight]) => [label, weight / weights.size]));
}

/** The ids of the few templates that best cover a label, best first. Of two equals, the smaller job leads. */
export function rankCoverage(outlines: readonly TemplateOutline[]): (label: string) => string[] {
  const templates = outlines.map(({ id, name, itemIds }) => ({
    id,
    itemCount: itemIds.length,
    focus: focusByLabel(name, itemIds),
  }));
  return (label) =>
    templates
      .filter(({ focus }) => focus.has(label))
      .map(({ id, itemCount, focus }) => ({ id, itemCount, focus: focus.get(label) ?? 0 }))
      .sort((a, b) => b.focus - a.focus || a.itemCount - b.itemCount)
      .slice(0, MOST_PER_LABEL)
      .map(({ id }) => id);
}

/** False where the thing is a small part of the job, as a tap is of a whole bathroom. */
export function isMainlyAbout({ header, items }: TemplateEstimate, label: string): boolean {
  const itemIds = items.map((line) => line.catalogueItemId);
  return (focusByLabel(header.name, itemIds).get(label) ?? 0) >= MAIN_SUBJECT_FOCUS;
}
