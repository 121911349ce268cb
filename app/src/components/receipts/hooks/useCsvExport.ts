import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../../providers/ServicesContext';

/** Takes a month as YYYY-MM, and opens its CSV in the share sheet. */
export function useCsvExport(): UseMutationResult<void, Error, string> {
  const { apiClient, documentExporter } = useServices();
  return useMutation({
    async mutationFn(month) {
      const { csv } = await apiClient.request('getReceiptsCsv', {
        query: { month },
      });
      await documentExporter.shareFile(
        await documentExporter.createCsv(csv, `komadome-receipts-${month}`)
      );
    },
  });
}
