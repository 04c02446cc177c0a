import type { ErrorBody, Refusal } from '@loyalty/shared/contracts/refusal';
import { say, type Language } from '@loyalty/shared/wording';

const NO_ANSWER = 0;
const UNREACHABLE = 'unreachable';

const UNREACHABLE_WORDING = {
  en: 'Can’t reach the service. Check your connection and try again.',
  fr: 'Service injoignable. Vérifiez votre connexion et réessayez.',
  ar: 'تعذّر الوصول إلى الخدمة. تحقّق من اتصالك وأعد المحاولة.',
};

/** A failed call. It holds nothing of the request, so it is safe to log or report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** 0 when the API gave no answer. */
  readonly status: number;
  readonly code: string;
  readonly fields: ErrorBody['fields'];
  readonly details: ErrorBody['details'];
  /** The API gave no answer. It may still have done the work. */
  readonly unreachable: boolean;
  /** Not a verdict on the request: sending it again later may succeed. */
  readonly transient: boolean;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields;
    this.details = body.details;
    this.unreachable = status === NO_ANSWER;
    this.transient = this.unreachable || status === 401 || status === 429 || status >= 500;
  }
}

export function unreachableError(language: Language): ApiError {
  return new ApiError(NO_ANSWER, { code: UNREACHABLE, message: say(UNREACHABLE_WORDING, language) });
}

/** A refusal that the app knows of without asking the server. */
export function refusalError(refusal: Refusal, language: Language): ApiError {
  return new ApiError(refusal.status, { code: refusal.code, message: say(refusal.wording, language) });
}

export function isRefusal(error: unknown, refusal: Refusal): error is ApiError {
  return error instanceof ApiError && error.code === refusal.code;
}
