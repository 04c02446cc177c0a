import { placeWords } from './place-words';

/** Words that follow a street's name: "London Road", "Leipziger Platz". */
const AFTER_NAME = new Set(
  placeWords(`
    street st road rd avenue ave boulevard blvd lane ln drive dr way place pl square sq court ct terrace
    crescent close highway hwy turnpike pike parkway pkwy circle row walk plaza mall house building tower hotel
    straße str platz allee weg damm ufer bogen gasse ring chaussee straat laan plein gata gatan vägen gade vej
    utca út caddesi cad sokak bulvarı marg nagar 路 街 道 通
  `),
);

/** Words that come before a street's name: "Rue de Rome", "Via Torino". */
const BEFORE_NAME = new Set(
  placeWords(`
    rue avenue av ave bd boulevard blvd place quai route chemin allée impasse cours via viale corso piazza
    largo calle avenida avda carrer carrera paseo passeig plaza plaça camino rua praça travessa alameda
    estrada ul ulica aleja strada jalan jl ул улица проспект شارع زنقة طريق ساحة
  `),
);

const LINKS = new Set(placeWords('de du des del della di da do dos das la le les los las el of the'));

/** Whether the words from `start` up to `end` of one part of an address are a street's name. */
export function namesStreet(words: readonly string[], start: number, end: number): boolean {
  const before = words.slice(0, start).findLast((word) => !LINKS.has(word));
  const onlyWord = end - start === 1 ? words[start] : undefined;
  if (onlyWord !== undefined && words.length > 1 && (AFTER_NAME.has(onlyWord) || BEFORE_NAME.has(onlyWord))) {
    return true;
  }
  if (AFTER_NAME.has(words[end] ?? '')) return true;
  if (before === undefined || !BEFORE_NAME.has(before)) return false;
  // In "5 Park Avenue Boston" the avenue already has its name, so what follows is the city.
  const named = /\p{L}{3}|\d(st|nd|rd|th)/u.test(words[words.lastIndexOf(before, start) - 1] ?? '');
  return !(named && AFTER_NAME.has(before));
}
