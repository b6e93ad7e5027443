// Proposes "P101 to P102" from the tag names that exist, so that nothing has to be typed.
import type { TagEntry } from '../domain/documentQueries';
import type { TextReplacement } from './textReplacement';

const MAX_SUGGESTION_COUNT = 4;
const NAME_TOKEN = /[^\s_.\-/:[\]]+/g;

/** Each token of name, with a pattern that is equal for names that differ only in that token. */
function listPatterns(name: string): { token: string; pattern: string }[] {
  return [...name.matchAll(NAME_TOKEN)].map(({ 0: token, index }) => ({
    token,
    pattern: `${name.slice(0, index)}\n${name.slice(index + token.length)}`,
  }));
}

/** The replacements that match the most sources first. Numbered equipment wins a tie. */
export function suggestReplacements(sources: readonly TagEntry[]): TextReplacement[] {
  const tokensByPattern = new Map<string, string[]>();
  for (const connection of new Set(sources.map((source) => source.connection))) {
    for (const { token, pattern } of connection.tags.flatMap((tag) => listPatterns(tag.name))) {
      const tokens = tokensByPattern.get(connection.id + pattern) ?? [];
      tokens.push(token);
      tokensByPattern.set(connection.id + pattern, tokens);
    }
  }
  const candidates = new Map<string, TextReplacement & { score: number }>();
  for (const { tag, connection } of sources) {
    for (const { token: searchText, pattern } of listPatterns(tag.name)) {
      for (const replacementText of tokensByPattern.get(connection.id + pattern) ?? []) {
        if (replacementText === searchText) continue;
        const key = `${searchText}\n${replacementText}`;
        const isNumbered = /\d/.test(searchText) && /\d/.test(replacementText);
        const score = (candidates.get(key)?.score ?? (isNumbered ? 0.5 : 0)) + 1;
        candidates.set(key, { searchText, replacementText, score });
      }
    }
  }
  return [...candidates.values()]
    .filter(({ score }) => score > 1)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ searchText, replacementText }) => ({ searchText, replacementText }));
}
