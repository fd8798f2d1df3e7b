import {
  comparableFileName,
  type SpreadsheetFormat,
  type SpreadsheetLine,
  type SpreadsheetOptions,
  type SpreadsheetOutcome,
} from '@showroom/domain/api/spreadsheet';
import { MINUTE } from '@showroom/domain/time';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import attempt from 'lodash/attempt';

import { api, ApiFailure } from '../api';
import { formPart } from '../photos/files';
import { saveFile } from '../saveFile';

export type ChosenFile = DocumentPickerAsset;

// Phones label CSV in too many ways to filter by type.
export const chooseSpreadsheet = async () =>
  (await getDocumentAsync({ base64: false })).assets?.[0];

export const choosePictures = async () =>
  (await getDocumentAsync({ type: 'image/*', multiple: true, base64: false })).assets ?? [];

/** Pairs the names in a sheet with chosen files, which come without their folders. */
export function pairPictures(names: string[], files: ChosenFile[]) {
  const byName = new Map(files.map((file) => [comparableFileName(file.name), file]));
  const plainName = (name: string) => comparableFileName(name).replace(/^.*\//, '');
  const paths = new Map<string, Set<string>>();
  for (const name of names) {
    const sharing = paths.get(plainName(name)) ?? new Set();
    paths.set(plainName(name), sharing.add(comparableFileName(name)));
  }
  // Two folders with the same file name cannot be told apart, so neither is guessed.
  return names.map((name) => ({
    name,
    file: paths.get(plainName(name))?.size === 1 ? byName.get(plainName(name)) : undefined,
  }));
}

/** The last line that has arrived whole. */
function lastLine(text: string): SpreadsheetLine | undefined {
  const line: SpreadsheetLine | Error = attempt(JSON.parse, text.split('\n').at(-2));
  return line instanceof Error ? undefined : line;
}

const PATIENCE = 10 * MINUTE;
const UPLOAD_SHARE = 0.3;

export async function sendSpreadsheet(
  action: 'preview' | 'import',
  file: ChosenFile,
  options: SpreadsheetOptions,
  onProgress: (done: number) => void,
): Promise<SpreadsheetOutcome> {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', await formPart(file.uri, 'application/octet-stream'), 'sheet');
  const line = await api.post<SpreadsheetLine>(`/staff/sheet/${action}`, form, {
    timeout: PATIENCE,
    // A refusal before the work begins is one line of JSON, with no line break.
    transformResponse: (text) => lastLine(`${text}`.replace(/\n?$/, '\n')),
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress(progress * UPLOAD_SHARE),
    onDownloadProgress: ({ event }) => {
      const request: XMLHttpRequest | null | undefined = event?.target;
      const line = request?.status === 200 ? lastLine(request.responseText) : undefined;
      if (line && 'progress' in line) onProgress(UPLOAD_SHARE + line.progress * (1 - UPLOAD_SHARE));
    },
  });
  if ('progress' in line) throw new ApiFailure('offline');
  if ('error' in line) throw new ApiFailure(line.error.code, line.error.details);
  return line;
}

export async function saveExport(format: SpreadsheetFormat): Promise<void> {
  const options = { params: { format }, responseType: 'arraybuffer', timeout: PATIENCE } as const;
  await saveFile(`catalogue.${format}`, await api.get<ArrayBuffer>('/staff/sheet', options));
}
