import type { TFunction } from 'i18next';

import { ENUM_VALUES } from '@/constants/schema.generated';
import type { ApiError, ErrorCode } from '@/store/api/generated';

import { countCharacters } from './text';

type RequestErrorCode = ErrorCode | 'network';

/** The server's error, or `network` when no answer arrived. */
export type RequestError = Omit<ApiError, 'code'> & { code: RequestErrorCode };

const KNOWN_CODES: unknown[] = [...ENUM_VALUES.ErrorCode, 'network'];

export function isRequestError(error: unknown): error is RequestError {
  return typeof error === 'object' && error !== null && 'code' in error && KNOWN_CODES.includes(error.code);
}

export function getErrorCode(error: unknown): RequestErrorCode | undefined {
  return isRequestError(error) ? error.code : undefined;
}

/** Translates any thrown value for the member. The server's own message is technical and never shown. */
export function getErrorText(t: TFunction, error: unknown): string {
  return t(`errors.${getErrorCode(error) ?? 'internal'}`);
}

/** Returns why `text` breaks one of the generated length limits, or undefined. */
export function findLengthError(
  t: TFunction,
  text: string,
  limits: { min: number; max: number },
): string | undefined {
  const length = countCharacters(text);
  if (length > limits.max) return t('common.tooLong', { max: limits.max });
  if (length >= limits.min) return undefined;
  return length === 0 ? t('errors.required') : t('common.tooShort', { min: limits.min });
}
