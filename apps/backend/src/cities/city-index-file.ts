export const CITY_INDEX_FILE = new URL('../generated/cities.bin', import.meta.url);
