import type { ExportedFile, ShareTextResult } from '@/types/sharing';

const downloadUrls: string[] = [];

export async function shareText(message: string): Promise<ShareTextResult> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}

export async function shareFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  downloadUrls.push(link.href);
}

export async function deleteSharedFiles(): Promise<void> {
  for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url);
}
