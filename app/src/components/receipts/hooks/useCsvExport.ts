import { useIsFocused } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../providers/ServicesContext';

/** Takes a month as YYYY-MM, and opens its CSV in the share sheet. An error lasts until the connectivity or the focus changes. */
export function useCsvExport(): UseMutationResult<void, Error, string> {
  const { apiClient, documentExporter } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const csvExport = useMutation({
    async mutationFn(month: string) {
      const { csv } = await apiClient.request('getReceiptsCsv', {
        query: { month },
      });
      await documentExporter.shareFile(
        await documentExporter.createCsv(csv, `komadome-receipts-${month}`)
      );
    },
  });
  const { reset } = csvExport;
  useEffect(() => reset(), [reset, isOnline, isFocused]);
  return csvExport;
}
