import type { CityIndex, NameMatch } from './city-index';
import { placeParts } from './place-words';

/** In powers of ten of population: "Par" leads with Paris, yet "Bath" leads with Bath. */
const UNFINISHED_PENALTY = 2;
const MAX_QUERY_WORDS = 12;

interface Scored {
  rank: number;
  score: number;
}

/** The best few cities offered to it, each once. */
class Shortlist {
  private entries: Scored[] = [];

  constructor(private readonly limit: number) {}

  get ranks(): number[] {
    return this.entries.map(({ rank }) => rank);
  }

  admits(score: number): boolean {
    return score > (this.entries[this.limit - 1]?.score ?? -Infinity);
  }

  offer(rank: number, score: number): void {
    if (this.entries.some((entry) => entry.rank === rank && entry.score >= score)) return;
    this.entries = [...this.entries.filter((entry) => entry.rank !== rank), { rank, score }]
      .sort((a, b) => b.score - a.score || a.rank - b.rank)
      .slice(0, this.limit);
  }
}

/** Whether the text is made of the given names, of which the last may be unfinished. */
function spelledFrom(text: string, region: readonly string[], country: readonly string[]): boolean {
  const begins = (rest: string, names: readonly string[]): boolean =>
    names.some((name) => name.startsWith(rest));
  return (
    begins(text, region) ||
    begins(text, country) ||
    region.some((name) => text.startsWith(name) && begins(text.slice(name.length), country))
  );
}

/** Ranks of the cities for a query such as "Münch", "Portland, ME" or "paris texas", best first. */
export function searchCityIndex(index: CityIndex, query: string, limit: number): number[] {
  const parts = placeParts(query);
  const words = parts.flat().slice(0, MAX_QUERY_WORDS);
  const shortlist = new Shortlist(limit);

  for (let length = Math.min(words.length, parts[0]?.length ?? 0); length > 0; length -= 1) {
    const name = words.slice(0, length).join('');
    const whereabouts = words.slice(length).join('');
    const consider = (matches: Iterable<NameMatch>, penalty: number): void => {
      for (const match of matches) {
        const score = index.weight(match) - penalty;
        if (!shortlist.admits(score)) continue;
        if (spelledFrom(whereabouts, index.region(match.rank).keys, index.countryKeys(match.rank))) {
          shortlist.offer(match.rank, score);
        }
      }
    };
    // "Santa Fe" is more likely one name than Santa in a region that begins with "Fe".
    const isWholePart = length === parts[0]?.length;
    consider(index.named(name), isWholePart ? 0 : UNFINISHED_PENALTY / 2);
    if (whereabouts === '') consider(index.continuing(name), UNFINISHED_PENALTY);
  }
  return shortlist.ranks;
}
