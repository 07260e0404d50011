export interface ExportedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export type ShareTextResult = 'shared' | 'copied';
