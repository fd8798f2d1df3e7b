import { PassThrough } from 'node:stream';
import type { MultipartFields } from '@fastify/multipart';
import {
  SPREADSHEET_LIMITS,
  spreadsheetExportQuery,
  spreadsheetOptions,
} from '@showroom/domain/api/spreadsheet';
import type { SpreadsheetLine } from '@showroom/domain/api/spreadsheet';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { errorBodyOf, logStaffAction, uploadedFile, type Routes } from '../http';
import { invalid } from '../refusal';
import { exportSpreadsheet } from './export';
import { loadSpreadsheet } from './load';
import { picturesToCome, uploadedPictures } from './pictures';

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

// Room for the names and keys of about 15,000 pictures.
const OPTIONS_BYTES = 1024 * 1024;

function optionsOf(field: MultipartFields[string]) {
  const json = field && 'value' in field ? String(field.value) : '{}';
  try {
    return spreadsheetOptions.parse(JSON.parse(json));
  } catch {
    throw invalid('options', 'invalid', 'The field "options" is not the JSON that is expected');
  }
}

export const spreadsheetRoutes: Routes = (api, shop) => {
  // One sheet at a time, so that a server never holds the rows of several.
  let turn = Promise.resolve();

  /** Progress travels in the answer itself, so it needs no state that other servers would lack. */
  async function answerInLines(request: FastifyRequest, reply: FastifyReply, dryRun: boolean) {
    const { bytes, fields } = await uploadedFile(
      request,
      SPREADSHEET_LIMITS.fileBytes,
      OPTIONS_BYTES,
    );
    const { setStock, pictures } = optionsOf(fields.options);
    const lines = new PassThrough();
    const send = (line: SpreadsheetLine) => lines.write(`${JSON.stringify(line)}\n`);
    let shown = -1;
    const progress = (done: number) => {
      const percent = Math.floor(done * 100);
      if (percent > shown) send({ progress: (shown = percent) / 100 });
    };
    progress(0);
    const load = () =>
      loadSpreadsheet(shop.db, bytes, {
        pictures: dryRun ? picturesToCome : uploadedPictures(shop.db.sql, request.viewer, pictures),
        record: (tx) => logStaffAction(tx, request),
        setStock,
        dryRun,
        progress,
      });
    turn = turn
      .then(load)
      .catch((error) => errorBodyOf(error, request))
      .then((last) => {
        send(last);
        lines.end();
      });
    return reply.type('application/x-ndjson').header('x-accel-buffering', 'no').send(lines);
  }

  const upload = { compress: false, schema: { consumes: ['multipart/form-data'] } } as const;
  api.post('/staff/sheet/preview', upload, (request, reply) => answerInLines(request, reply, true));
  api.post('/staff/sheet/import', upload, (request, reply) => answerInLines(request, reply, false));

  api.get(
    '/staff/sheet',
    { schema: { querystring: spreadsheetExportQuery } },
    async ({ query }, reply) =>
      reply
        .type(CONTENT_TYPES[query.format])
        .header('content-disposition', `attachment; filename="catalogue.${query.format}"`)
        .send(await exportSpreadsheet(shop.db.sql, query.format)),
  );
};
