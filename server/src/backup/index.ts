export { checkBackup, restoreBackup } from './restore';
export { takeBackup } from './take';
