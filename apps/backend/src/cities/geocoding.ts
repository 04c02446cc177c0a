import type { CityIndex, NameMatch } from './city-index';
import { placeParts } from './place-words';
import { namesStreet } from './street-words';

const MAX_NAME_WORDS = 7;
const MAX_ADDRESS_WORDS = 80;

// Evidence, in powers of ten of population like `CityIndex.weight`.
const IN_NAMED_REGION = 4.5;
const IN_NAMED_COUNTRY = 4;
const STANDS_ALONE = 4;
const BESIDE_POSTCODE = 2;
const ENDS_ADDRESS = 1;
const EACH_FURTHER_WORD = 0.5;
const IS_DISTRICT = -3;
/** With nothing else in its favour, a word is taken for a city only if that city is well known. */
const LEAST_SCORE = 5;

/** A run of words within one part of the address. `from` and `to` count the words of the whole address. */
interface Phrase {
  key: string;
  part: readonly string[];
  start: number;
  end: number;
  from: number;
  to: number;
}

function phrasesOf(parts: readonly string[][]): Phrase[] {
  const phrases: Phrase[] = [];
  let offset = 0;
  for (const part of parts) {
    for (let start = 0; start < part.length && offset + start < MAX_ADDRESS_WORDS; start += 1) {
      for (let end = start + 1; end <= Math.min(part.length, start + MAX_NAME_WORDS); end += 1) {
        if (namesStreet(part, start, end)) continue;
        const key = part.slice(start, end).join('');
        phrases.push({ key, part, start, end, from: offset + start, to: offset + end });
      }
    }
    offset += part.length;
  }
  return phrases;
}

const hasDigit = (word: string): boolean => /\d/.test(word);
const isPostcode = (word = ''): boolean => /^\d{4,}$|^[a-z]{1,2}\d/.test(word);

/** One address, and how well each reading of it holds. */
class Address {
  readonly phrases: Phrase[];
  private readonly words: string[];
  private readonly countriesNamed: Phrase[];

  constructor(
    private readonly index: CityIndex,
    text: string,
  ) {
    const parts = placeParts(text);
    this.words = parts.flat();
    this.phrases = phrasesOf(parts);
    this.countriesNamed = this.phrases.filter(
      ({ key, part, start, end }) => end - start === part.length && index.isCountryName(key),
    );
  }

  score(phrase: Phrase, match: NameMatch): number {
    const { index } = this;
    const countryKeys = index.countryKeys(match.rank);
    const region = this.mention(index.region(match.rank).keys, phrase);
    const country = this.mention(countryKeys, phrase);
    // Neither "Atlanta, Georgia" nor "Lebanon, NH" names a country.
    const countries = this.countriesNamed.filter(
      (named) => !region || (named !== region && named !== phrase),
    );
    if (countries.length > 0 && !countries.some(({ key }) => countryKeys.includes(key))) return -Infinity;

    const rest = this.restOfPart(phrase, [region, country]);
    // A short number before a name, or any other word beside it, suggests a street.
    const standsAlone = rest.every(({ word, before }) => isPostcode(word) || (!before && word.length <= 3));
    const hasHouseNumber = phrase.from === 0 && rest.some(({ word }) => hasDigit(word) && !isPostcode(word));
    const besidePostcode = isPostcode(phrase.part[phrase.start - 1]) || isPostcode(phrase.part[phrase.end]);
    // A long house number looks like a postcode, but it opens an address that goes on.
    const opensAddress = phrase.from === phrase.start && phrase.part.length < this.words.length;
    // Two or three letters are a small word or an airport's code more often than a city.
    if (/^[a-z]{1,3}$/.test(phrase.key) && (match.alternate || !standsAlone) && this.words.length > 1) {
      if (!region) return -Infinity;
    }

    return (
      index.weight(match) +
      (region ? IN_NAMED_REGION : 0) +
      (country ? IN_NAMED_COUNTRY : 0) +
      (standsAlone && !hasHouseNumber ? STANDS_ALONE : 0) +
      (besidePostcode && !opensAddress ? BESIDE_POSTCODE : 0) +
      (this.words.slice(phrase.to).every(hasDigit) ? ENDS_ADDRESS : 0) +
      (phrase.end - phrase.start - 1) * EACH_FURTHER_WORD +
      (index.isDistrict(match.rank) ? IS_DISTRICT : 0)
    );
  }

  /** Where the address gives one of these names, outside the city's own words. */
  private mention(keys: readonly string[], city: Phrase): Phrase | undefined {
    return this.phrases.findLast(({ key, from, to }) => {
      if (!keys.includes(key) || (from < city.to && city.from < to)) return false;
      // "DE", "IN" and "LA" are also words, so a code counts only after the city, among codes and postcodes.
      const isCode = /^[a-z]{2}$/.test(key);
      return (
        !isCode ||
        (from >= city.to &&
          this.words.slice(city.to, from).every((word) => word.length <= 3 || hasDigit(word)))
      );
    });
  }

  private restOfPart(city: Phrase, explained: (Phrase | undefined)[]): { word: string; before: boolean }[] {
    const offset = city.from - city.start;
    return city.part.flatMap((word, position) => {
      const at = offset + position;
      const known = [city, ...explained].some((phrase) => phrase && phrase.from <= at && at < phrase.to);
      return known ? [] : [{ word, before: position < city.start }];
    });
  }
}

/** The rank of the city that a postal address lies in, or null if it names none. */
export function findCityInAddress(index: CityIndex, text: string): number | null {
  const address = new Address(index, text);
  let best: { rank: number | null; score: number } = { rank: null, score: LEAST_SCORE };
  for (const phrase of address.phrases) {
    if (/^\d+$/.test(phrase.key)) continue;
    for (const match of index.named(phrase.key)) {
      const score = address.score(phrase, match);
      if (score > best.score) best = { rank: match.rank, score };
    }
  }
  return best.rank;
}
