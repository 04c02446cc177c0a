import { describe, expect, test } from 'vitest';
import type { City } from '@loyalty/shared/contracts/cities';
import { boxContains } from '@loyalty/shared/rules/geo';
import { Cities } from '../src/cities/cities';

const cities = new Cities();
const label = (city?: City | null) => city && `${city.name}, ${city.region}`;

describe('cities', () => {
  test.each([
    ['München', 'Munich, Bavaria'],
    ['munich', 'Munich, Bavaria'],
    ['München, Bayern', 'Munich, Bavaria'],
    ['Sao Paulo', 'São Paulo, São Paulo'],
    ['東京', 'Tokyo, Tokyo'],
    ['الدار البيضاء', 'Casablanca, Casablanca-Settat'],
    ['Portland, ME', 'Portland, Maine'],
    ['paris texas', 'Paris, Texas'],
    ['Waterloo', 'Waterloo, Ontario'],
    ['Roma', 'Rome, Lazio'],
    ['Frankfurt', 'Frankfurt am Main, Hesse'],
    ['Lisb', 'Lisbon, Lisbon'],
    ['%', undefined],
  ])('a search for %s leads with %s', async (query, expected) => {
    expect(label((await cities.search(query, 5))[0])).toBe(expected);
  });

  test.each([
    ['12 London Road, Brighton BN1 4JA, UK', 'Brighton, England'],
    ['12 rue de Paris 59000 Lille France', 'Lille, Hauts-de-France'],
    ['Via Roma 1 Pisa', 'Pisa, Tuscany'],
    ['Londres 45, Toluca, México', 'Toluca, México'],
    ['350 5th Ave New York NY 10118', 'New York City, New York'],
    ['1 State St, Albany, New York', 'Albany, New York'],
    ['5 Peachtree St, Atlanta, Georgia', 'Atlanta, Georgia'],
    ['1 Main St, Lebanon, NH', 'Lebanon, New Hampshire'],
    ['1 King St, London, ON N6A 1C2', 'London, Ontario'],
    ['Россия, Москва, Тверская улица, 7', 'Moscow, Moscow'],
    ['〒530-0001 大阪府大阪市北区梅田1-1', 'Osaka, Osaka'],
    ['1 Main Street', null],
    ['France', null],
  ])('%s lies in %s', async (address, expected) => {
    expect(label(await cities.geocode(address))).toBe(expected);
  });

  test('a place takes the time zone of its nearest city, across the antimeridian too', async () => {
    expect((await cities.nearest(34.05, -118.25)).timeZone).toBe('America/Los_Angeles');
    expect((await cities.nearest(-16.8, -179.99)).timeZone).toBe('Pacific/Fiji');
  });

  test('a box lists its own places, largest first', async () => {
    const box = { west: 13.3, south: 52.45, east: 13.5, north: 52.55 };
    const places = await cities.inBox(box, 10);
    expect(places).toHaveLength(10);
    expect(places[0]?.name).toBe('Berlin');
    expect(places.filter((place) => !boxContains(box, place))).toEqual([]);
  });
});
