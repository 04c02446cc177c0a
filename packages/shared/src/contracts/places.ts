import * as z from 'zod';
import type { Box } from '../rules/geo';
import { latitude, longitude, queryNumber } from './fields';
import { problem } from './problems';

/** The query fields of a viewport. `west > east` crosses the antimeridian. */
export const boxQuery = z.object({
  west: queryNumber(longitude),
  south: queryNumber(latitude),
  east: queryNumber(longitude),
  north: queryNumber(latitude),
});

export const southBelowNorth = z.refine<Partial<Box>>(
  ({ south, north }) => south === undefined || north === undefined || south <= north,
  problem(
    {
      en: 'South must not lie above north.',
      fr: 'Le sud ne peut pas être au-dessus du nord.',
      ar: 'لا يمكن أن يقع الجنوب فوق الشمال.',
    },
    'south',
  ),
);
