import { FIELD_PROBLEMS } from '@showroom/domain/errors';
import { useTranslation } from 'react-i18next';
import { ApiFailure } from '@/services/api';
import english from './en/errors';

type FailureCode = keyof typeof english.failures;

const isFailureCode = (value: unknown): value is FailureCode =>
  typeof value === 'string' && Object.hasOwn(english.failures, value);

/** The code of an API failure. A bare code stands for itself; anything else is our fault. */
export function failureCode(error: unknown): FailureCode {
  const code = error instanceof ApiFailure ? error.code : error;
  return isFailureCode(code) ? code : 'internal';
}

/** Words any failure in the user's language. */
export function useFailureText(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) => {
    const code = failureCode(error);
    const seconds = error instanceof ApiFailure && error.retryAfterSeconds;
    return code === 'too_many_attempts' && seconds
      ? t('waitMinutes', { count: Math.ceil(seconds / 60) })
      : t(`failures.${code}`);
  };
}

/** Words a form error whose message is a `FieldProblem` or a failure code. */
export function useFieldErrorText(): (error?: { message?: string }) => string | undefined {
  const { t } = useTranslation('errors');
  return (error) => {
    if (!error) return undefined;
    const problem = FIELD_PROBLEMS.find((known) => known === error.message);
    if (!problem && isFailureCode(error.message)) return t(`failures.${error.message}`);
    return t(`fields.${problem ?? 'invalid'}`);
  };
}
