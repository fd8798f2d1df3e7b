import { MINUTE } from '@showroom/domain/time';

export async function saveFile(name: string, bytes: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
