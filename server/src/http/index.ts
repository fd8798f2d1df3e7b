export { answerOf } from './answers';
export type { Routes } from './api';
export { answerOrCloseKey, change, forgetOldKeys, logStaffAction, requiredKeyOf } from './change';
export { errorBodyOf } from './errors';
export { takingFiles, uploadedFile } from './upload';

export const OK = { ok: true } as const;

export const FOREVER = 'public, max-age=31536000, immutable';

export const forAnyone = { access: 'anyone' } as const;
export const forBuyer = { access: 'buyer' } as const;
export const forPayer = { access: 'payer' } as const;
export const forUploader = { access: 'uploader' } as const;
export const forAccount = { access: 'account' } as const;
export const forOwner = { access: 'owner' } as const;
