import { useToday } from '@/contexts/clock';
import { useSession } from '@/contexts/session';
import { shareFile } from '@/lib/sharing';
import type { ListFilters } from '@domain/collection';
import { useAction, type Action } from './useAction';

interface ExportOptions {
  path: string;
  query?: object;
  name: string;
  mimeType: string;
}

function useFileExport({ path, query, name, mimeType }: ExportOptions): Action {
  const { sendRequest } = useSession();
  return useAction('Not exported', async () => {
    const content = await sendRequest<ArrayBuffer>({
      method: 'GET',
      path,
      query,
      isDownload: true,
    });
    await shareFile({ name, mimeType, content });
  });
}

export function useAccountExport(): Action {
  const name = `trotwell-${useToday()}.json`;
  return useFileExport({ path: '/me/export', name, mimeType: 'application/json' });
}

export function useDiaryExport(filters: ListFilters): Action {
  const name = `trotwell-training-${useToday()}.csv`;
  return useFileExport({
    path: '/training-sessions/export',
    query: filters,
    name,
    mimeType: 'text/csv',
  });
}
