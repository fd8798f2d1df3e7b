import multipart from '@fastify/multipart';
import { LIMITS } from '@showroom/domain/limits';
import type { FastifyRequest } from 'fastify';
import { invalid } from '../refusal';
import type { Routes } from './api';

/** Routes that call `uploadedFile`. The parser's hooks would slow every other request. */
export const takingFiles =
  <Needs>(routes: Routes<Needs>): Routes<Needs> =>
  (api, shop) =>
    void api.register(async (scope) => {
      await scope.register(multipart, { limits: { files: 1, fields: 10 } });
      routes(scope.withTypeProvider(), shop);
    });

/** The multipart field `file`, and the text fields before it. Past a limit: `too_large`. */
export async function uploadedFile(
  request: FastifyRequest,
  fileSize: number = LIMITS.uploadBytes,
  fieldSize: number = LIMITS.textLength,
) {
  try {
    const part = await request.file({ limits: { fileSize, fieldSize } });
    if (part?.fieldname === 'file') {
      return { bytes: await part.toBuffer(), fields: part.fields };
    }
  } catch (error) {
    // The parser gives a status for limits, and none for a body that is cut or malformed.
    if (error instanceof Error && 'statusCode' in error) throw error;
  }
  throw invalid('file', 'required', 'Send one whole file in the multipart field "file"');
}
