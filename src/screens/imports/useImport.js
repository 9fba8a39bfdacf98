import { useState } from 'react';

import { ApiError } from '../../api/ApiError';
import { useCommitImport, usePreviewImport } from '../../api/imports';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePlatform } from '../../platform/PlatformContext';

// The server's limit, checked here so that an oversized file spends no mobile data.
const MAX_FILE_BYTES = 5 * 1024 * 1024;

/**
 * The state of one import. `preview` is the server's result together with the `file` and `pins`
 * that it describes. Pins outlive a file, so a corrected file needs none placed again.
 */
export function useImport(kind) {
  const { documentPicker } = usePlatform();
  const previewMutation = usePreviewImport(kind);
  const commitMutation = useCommitImport(kind);
  const [pickedFile, setPickedFile] = useState(null);
  const [preview, setPreview] = useState(null);
  const [pins, setPins] = useState([]);

  async function previewFile(file, currentPins) {
    setPickedFile(file);
    if (file.byteCount > MAX_FILE_BYTES) {
      throw new ApiError({
        status: 413,
        code: 'file_too_large',
        message: 'That file is too large. The limit is 5 MB.',
      });
    }
    const upload = { file, pins: currentPins };
    setPreview({ ...(await previewMutation.mutateAsync(upload)), ...upload });
  }

  async function pickAndPreviewFile() {
    const picked = await documentPicker.pickSpreadsheet();
    if (picked.status === 'selected') {
      await previewFile(picked, pins);
    }
  }

  const check = useAsyncAction(step => step());

  // The file is uploaded again only after the last pin.
  function placePin(pin) {
    const nextPins = [...pins.filter(({ address }) => address !== pin.address), pin];
    setPins(nextPins);
    if (listUnpinnedRows(preview, nextPins).length === 0) {
      check.run(() => previewFile(preview.file, nextPins));
    }
  }

  return {
    preview,
    result: commitMutation.data,
    hasPins: pins.length > 0,
    unpinnedRows: preview ? listUnpinnedRows(preview, pins) : [],
    isChecking: check.isPending,
    error: check.error,
    chooseFile: () => check.run(pickAndPreviewFile),
    recheckFile: () => check.run(() => previewFile(preview.file, pins)),
    retryCheck: check.error?.isRetryable
      ? () => check.run(() => previewFile(pickedFile, pins))
      : undefined,
    placePin,
    commitImport: () => commitMutation.mutateAsync({ file: preview.file, pins: preview.pins }),
  };
}

/** A pin that `preview` already includes does not count: its row still needs one, so it was refused. */
function listUnpinnedRows(preview, pins) {
  const newPins = pins.filter(pin => !preview.pins.includes(pin));
  const pinnedAddresses = new Set(newPins.map(pin => pin.address));
  return preview.rows.filter(
    row => row.status === 'needs_pin' && !pinnedAddresses.has(row.address),
  );
}
