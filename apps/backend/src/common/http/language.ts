import { pickLanguage, type Language } from '@loyalty/shared/wording';
import type { FastifyRequest } from 'fastify';

export function languageOf(request: FastifyRequest): Language {
  return pickLanguage(request.headers['accept-language']?.split(',') ?? []);
}
