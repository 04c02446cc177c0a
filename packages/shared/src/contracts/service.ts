import * as z from 'zod';
import { latitude, longitude } from './fields';
import { route } from './route';

const healthy = z.object({ status: z.literal('ok') });

export const getHealth = route({
  method: 'GET',
  path: '/health',
  summary: 'Readiness: 200 while the database answers',
  access: 'public',
  reply: healthy,
});

export const getLiveness = route({
  method: 'GET',
  path: '/health/live',
  summary: 'Liveness: 200 while the process answers',
  access: 'public',
  reply: healthy,
});

export const demoInfo = z.object({
  accounts: z.array(
    z.object({
      role: z.enum(['customer', 'owner', 'staff']),
      displayName: z.string(),
      email: z.string(),
      password: z.string(),
    }),
  ),
  town: z.object({ name: z.string(), lat: latitude, lng: longitude }),
});
export type DemoInfo = z.infer<typeof demoInfo>;

export const serviceInfo = z.object({
  /** Set only where the database holds the invented demo. */
  demo: demoInfo.nullable(),
  phoneSignIn: z.boolean(),
  /** The browser key for Google Maps; without one the web build draws its bundled map. */
  webMapsKey: z.string().nullable(),
});
export type ServiceInfo = z.infer<typeof serviceInfo>;

export const getServiceInfo = route({
  method: 'GET',
  path: '/service',
  summary: 'What this server offers',
  access: 'public',
  reply: serviceInfo,
});
