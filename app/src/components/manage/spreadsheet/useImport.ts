import { SPREADSHEET_LIMITS, type SpreadsheetOutcome } from '@showroom/domain/api/spreadsheet';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { isBadPicture, uploadFile } from '@/services/manage/pictures';
import {
  choosePictures,
  chooseSpreadsheet,
  type ChosenFile,
  pairPictures,
  sendSpreadsheet,
} from '@/services/manage/spreadsheet';
import { refreshAfterWrite } from '@/services/manage/writes';

interface Choice {
  file: ChosenFile;
  setStock: boolean;
}

const TOO_LARGE: SpreadsheetOutcome = { problems: [{ kind: 'fileTooLarge' }], problemCount: 1 };

/** The steps of an import: choose a sheet, preview it, add its pictures, apply it. */
export function useImport() {
  const [progress, setProgress] = useState(0);
  const [pictureFiles, setPictureFiles] = useState<ChosenFile[]>([]);
  const [unreadable, setUnreadable] = useState<ReadonlySet<ChosenFile>>(new Set());
  // Kept across attempts, so that a dropped line does not send every picture again.
  const uploadedKeys = useRef(new Map<string, string>());

  const preview = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: async ({ file, setStock }: Choice) =>
      (file.size ?? 0) > SPREADSHEET_LIMITS.fileBytes
        ? TOO_LARGE
        : sendSpreadsheet('preview', file, { setStock }, setProgress),
  });
  const choice = preview.variables;
  const summary = preview.data && 'summary' in preview.data ? preview.data.summary : undefined;
  const pairs = pairPictures(summary?.pictureNames ?? [], pictureFiles);

  async function keyOf(picture: ChosenFile): Promise<string | undefined> {
    try {
      const key = uploadedKeys.current.get(picture.uri) ?? (await uploadFile(picture));
      uploadedKeys.current.set(picture.uri, key);
      return key;
    } catch (error) {
      if (!isBadPicture(error)) throw error;
      setUnreadable((earlier) => new Set(earlier).add(picture));
      return undefined;
    }
  }

  const apply = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: async ({ file, setStock }: Choice) => {
      const steps = pairs.length + 1;
      const pictures: Record<string, string> = {};
      for (const [done, { name, file: picture }] of pairs.entries()) {
        const key = picture && (await keyOf(picture));
        if (key) pictures[name] = key;
        setProgress((done + 1) / steps);
      }
      // All were tried, so that the preview can name every bad one at once.
      if (Object.keys(pictures).length < pairs.length) return undefined;
      return sendSpreadsheet('import', file, { setStock, pictures }, (done) =>
        setProgress((pairs.length + done) / steps),
      );
    },
    onSuccess: (outcome) => outcome && void refreshAfterWrite(),
  });

  function check(next: Choice) {
    apply.reset();
    preview.mutate(next);
  }

  return {
    choice,
    progress,
    busy: preview.isPending || apply.isPending,
    applying: apply.isPending,
    applied: !!apply.data && 'summary' in apply.data,
    outcome: apply.data ?? preview.data,
    error: apply.error ?? preview.error,
    picturesMissing: pairs.filter(({ file }) => !file),
    picturesUnreadable: pairs.filter(({ file }) => file && unreadable.has(file)),
    async chooseFile() {
      const file = await chooseSpreadsheet();
      if (file) check({ file, setStock: false });
    },
    async addPictures() {
      const chosen = await choosePictures();
      setPictureFiles((earlier) => [...earlier, ...chosen]);
    },
    countStock: (setStock: boolean) => choice && check({ ...choice, setStock }),
    apply: () => choice && apply.mutate(choice),
    retry: () => choice && (apply.isError ? apply.mutate(choice) : check(choice)),
  };
}
