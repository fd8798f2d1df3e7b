import {
  ERROR_STATUS,
  FIELD_PROBLEMS,
  type ErrorBody,
  type FieldProblem,
} from '@showroom/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../database';
import { logFailure } from '../log';
import { Refusal } from '../refusal';

const MOST_FIELDS_NAMED = 20;

function invalidFields({ validation = [], validationContext = 'body' }: FastifyError): Refusal {
  // A malformed id names nothing.
  if (validationContext === 'params') return new Refusal('not_found', 'Not found');
  const fields: Record<string, FieldProblem> = {};
  for (const { instancePath, message } of validation.slice(0, MOST_FIELDS_NAMED)) {
    const path = instancePath.slice(1).replaceAll('/', '.') || validationContext;
    fields[path] ??= FIELD_PROBLEMS.find((problem) => problem === message) ?? 'invalid';
  }
  return new Refusal('invalid', `Check these fields: ${Object.keys(fields).join(', ')}`, {
    fields,
  });
}

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidFields(error);
  if (isOutage(error)) return new Refusal('unavailable', 'The database is not answering');
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('too_large', 'The request is too large');
  if (statusCode === 415 || statusCode === 406) {
    return new Refusal('unsupported_media', 'This kind of content is not accepted here');
  }
  if (statusCode === 403 || statusCode === 404) return new Refusal('not_found', 'Not found');
  return statusCode < 500 ? new Refusal('invalid', error.message) : undefined;
}

export function errorBodyOf(error: FastifyError, request: FastifyRequest): ErrorBody {
  const refusal = asRefusal(error);
  if (!refusal) logFailure(error, { method: request.method, route: request.routeOptions.url });
  const { code, message, details } = refusal ?? new Refusal('internal', 'Something went wrong');
  return { error: { code, message, details } };
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const body = errorBodyOf(error, request);
  const { code, details } = body.error;
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  void reply.code(ERROR_STATUS[code]).header('cache-control', 'no-store').send(body);
}
