// Parameters are read through sub-selects, and `OFFSET 0` fences subqueries, so that each statement keeps one
// plan: PostgreSQL cannot estimate how many places a box holds, and would otherwise gather a whole continent
// before applying a limit.

/** $1 now, $2 shelves, $3 boxes and $4 search open the parameters of every statement that reads places. */
const NOW = '$1::timestamptz';
const SHELVES = '(SELECT $2::integer[])::integer[]';
const BOXES = '(SELECT $3::text::box[])::box[]';
const PATTERNS = '(SELECT map_patterns($4::text))::text[]';

/** How places are found: all those in the boxes, those in the boxes shelf by shelf, or by their name. */
export type Path = 'all' | 'place' | 'name';

const MATCHES: Readonly<Record<Path, string>> = {
  all: `
    SELECT place.* FROM unnest(${BOXES}) AS area,
    LATERAL (
      SELECT * FROM map_places WHERE shelf % 2 = 0 AND point(lng, lat) <@ area LIMIT (SELECT NULL::bigint)
    ) AS place
    WHERE $2::integer[] IS NOT NULL AND $4::text IS NULL`,
  place: `
    SELECT place.* FROM unnest(${SHELVES}) AS wanted, unnest(${BOXES}) AS area,
    LATERAL (
      SELECT * FROM map_places
      WHERE shelf = wanted AND point(lng, lat) <@ area AND ($4::text IS NULL OR words LIKE ALL (${PATTERNS}))
      LIMIT (SELECT NULL::bigint)
    ) AS place`,
  // LIKE ALL cannot use an index, so the longest words are also named one by one.
  name: `
    SELECT * FROM (
      SELECT * FROM map_places
      WHERE words LIKE (SELECT (${PATTERNS})[1])
        AND words LIKE (SELECT coalesce((${PATTERNS})[2], '%'))
      OFFSET 0
    ) AS place
    WHERE words LIKE ALL (${PATTERNS}) AND shelf = ANY (${SHELVES}) AND point(lng, lat) <@ ANY (${BOXES})`,
};

const LIVE_EVENT = `
  SELECT id, title, slots_left, ends_at FROM open_events
  WHERE business_id = place.business_id AND starts_at <= ${NOW} AND ${NOW} < ends_at
  ORDER BY ends_at, id LIMIT 1`;

/** One row: the items, and whether the clock has overtaken the index that they came from. */
function reading(items: string): string {
  return `SELECT map_is_stale(${NOW}) AS stale, (SELECT json_agg(item) FROM (${items}) AS item) AS items`;
}

function byPath(statement: (matches: string) => string): Readonly<Record<Path, string>> {
  return { all: statement(MATCHES.all), place: statement(MATCHES.place), name: statement(MATCHES.name) };
}

/** $5 most pins. With more matches than that, `crowded` is set and there are none. Sorted so that replies compress better. */
export const PINS = byPath((matches) =>
  reading(`
    WITH found AS MATERIALIZED (SELECT * FROM (${matches}) AS matches LIMIT (SELECT $5::integer + 1))
    SELECT (SELECT count(*) FROM found) > $5::integer AS crowded, ARRAY(
      SELECT json_build_array(
        place.business_id, branch_id, lat, lng, name, category, event.id IS NOT NULL, event.slots_left
      )
      FROM found AS place LEFT JOIN LATERAL (${LIVE_EVENT}) AS event ON true
      WHERE (SELECT count(*) FROM found) <= $5::integer
      ORDER BY shelf, event.id IS NULL, lat, branch_id
    ) AS pins`),
);

/**
 * Counts the matches one by one, where no stored cells fit. $2 holds the shelves with their events' shelves;
 * $5 level; $6 1 to count events, else 0.
 */
export const COUNTED_CELLS = byPath((matches) =>
  reading(`
    SELECT round((avg(lat) FILTER (WHERE counted))::numeric, 6) AS lat,
      round((avg(lng) FILTER (WHERE counted))::numeric, 6) AS lng,
      count(*) FILTER (WHERE counted) AS count, bool_or(shelf % 2 = 1) AS "hasEvent"
    FROM (SELECT *, shelf % 2 = $6::integer AS counted FROM (${matches}) AS matches) AS place
    GROUP BY map_tile((lng + 180) / 360, $5::integer), map_tile((lat + 90) / 180, $5::integer)`),
);

/** $2 shelves with their events' shelves; $3 columns; $4 level; $5 1 to count events, else 0; $6 to $7 rows. */
export const STORED_CELLS = reading(`
  SELECT round(sum(lat_sum) FILTER (WHERE counted) / sum(count) FILTER (WHERE counted) / 1e6, 6) AS lat,
    round(sum(lng_sum) FILTER (WHERE counted) / sum(count) FILTER (WHERE counted) / 1e6, 6) AS lng,
    sum(count) FILTER (WHERE counted) AS count, bool_or(shelf % 2 = 1) AS "hasEvent"
  FROM unnest((SELECT $3::integer[])) AS strip,
    LATERAL (
      SELECT *, shelf % 2 = $5::integer AS counted FROM map_cells
      WHERE level = $4::integer AND x = strip AND y BETWEEN $6::integer AND $7::integer AND count > 0
        AND shelf + 0 = ANY (${SHELVES})
      OFFSET 0
    ) AS cell
  GROUP BY x, y`);

// The list adds $5 lat, $6 lng, $7 and $8 the cursor's chord and business, $9 limit and $10 the caller.
const ORIGIN = '(SELECT map_position($5::float8, $6::float8))';
const AFTER_CURSOR = '($7::float8, $8::uuid)';

function listing(nearest: string): string {
  return reading(`
    SELECT place.chord, business.id, business.name, business.category,
      json_build_object(
        'id', branch.id, 'name', branch.name, 'address', branch.address, 'lat', branch.lat, 'lng', branch.lng
      ) AS branch,
      CASE WHEN rating_count > 0 THEN json_build_object(
        'average', round(rating_sum::numeric / rating_count, 2), 'count', rating_count
      ) END AS rating,
      (SELECT points FROM balances WHERE user_id = $10::uuid AND business_id = business.id) AS points,
      (
        SELECT json_build_object('id', id, 'title', title, 'slotsLeft', slots_left, 'endsAt', ends_at)
        FROM (${LIVE_EVENT}) AS event
      ) AS event
    FROM (${nearest} ORDER BY chord, business_id LIMIT $9::integer) AS place,
      LATERAL (SELECT * FROM businesses WHERE id = place.business_id OFFSET 0) AS business,
      LATERAL (SELECT * FROM branches WHERE id = place.branch_id OFFSET 0) AS branch
    ORDER BY place.chord, business.id`);
}

/** Walks outwards from the origin on each shelf and stops when it has a page, however many places there are. */
export const NEAREST = listing(`
  SELECT walked.* FROM unnest(${SHELVES}) AS wanted, unnest(${BOXES}) AS area,
  LATERAL (
    SELECT business_id, branch_id, map_position(lat, lng) <-> ${ORIGIN} AS chord
    FROM map_places AS here
    WHERE shelf = wanted AND point(lng, lat) <@ area AND $4::text IS NULL
      AND (map_position(lat, lng) <-> ${ORIGIN}, business_id) > ${AFTER_CURSOR}
      AND NOT (in_chain AND EXISTS (
        SELECT FROM (
          SELECT * FROM map_places
          WHERE business_id = here.business_id AND branch_id <> here.branch_id OFFSET 0
        ) AS sibling
        WHERE shelf = here.shelf AND point(lng, lat) <@ ANY (${BOXES})
          AND (map_position(lat, lng) <-> ${ORIGIN}, branch_id)
            < (map_position(here.lat, here.lng) <-> ${ORIGIN}, here.branch_id)
        OFFSET 0
      ))
    ORDER BY map_position(lat, lng) <-> ${ORIGIN}
    FETCH FIRST (SELECT $9::integer) ROWS WITH TIES
  ) AS walked`);

function nearestAmong(matches: string): string {
  return listing(`
    SELECT * FROM (
      SELECT DISTINCT ON (business_id) business_id, branch_id, map_position(lat, lng) <-> ${ORIGIN} AS chord
      FROM (${matches}) AS matches
      ORDER BY business_id, chord, branch_id
    ) AS closest
    WHERE (chord, business_id) > ${AFTER_CURSOR}`);
}

/** Sorts every match of a name search. */
export const NEAREST_NAMED = byPath(nearestAmong);

export const ADVANCE = `SELECT advance_map(${NOW})::text`;

/** $1 businesses. Their places, and the places where any pin has come or gone since the last call. */
export const TAKE_NEWS = `
  WITH taken AS (
    DELETE FROM map_news WHERE id IN (SELECT id FROM map_news ORDER BY id LIMIT 2000 FOR UPDATE SKIP LOCKED)
    RETURNING business_id, lat, lng
  )
  SELECT business_id AS "businessId", json_agg(json_build_object('lat', lat, 'lng', lng)) AS places
  FROM (
    TABLE taken UNION SELECT business_id, lat, lng FROM map_places WHERE business_id = ANY ($1::uuid[])
  ) AS news
  GROUP BY business_id`;
