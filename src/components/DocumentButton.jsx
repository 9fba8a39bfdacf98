import { useApi } from '../api/ApiContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { usePlatform } from '../platform/PlatformContext';
import { Button } from './Button';
import { useToast } from './overlay/ToastProvider';

const ACTION_ICONS = { open: 'file-document-outline', share: 'share-variant-outline' };

/** Downloads a PDF or CSV from the API, then opens or shares it, as `action` says. */
export function DocumentButton({ url, path, query, fileName, action = 'open', ...props }) {
  const api = useApi();
  const { fileTransfer } = usePlatform();
  const toast = useToast();

  async function exportDocument() {
    const file = {
      path: await api.downloadFile(url, { path, query, fileName }),
      mimeType: fileName.endsWith('.csv') ? 'text/csv' : 'application/pdf',
    };
    await (action === 'share' ? fileTransfer.shareFile(file) : fileTransfer.openFile(file));
  }

  const { run, isPending } = useAsyncAction(exportDocument, { onError: toast.showError });
  return (
    <Button
      variant="secondary"
      icon={ACTION_ICONS[action]}
      isPending={isPending}
      onPress={run}
      {...props}
    />
  );
}
