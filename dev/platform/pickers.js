import { getSimulatedStatus } from './simulatedStatus';

/** Opens the browser's file chooser. Resolves with no files if the user cancels. */
function chooseFiles({ accept, multiple }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function pickPhotos(capability, limit) {
  const status = getSimulatedStatus(capability);
  if (status) {
    return { status };
  }
  const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
  if (files.length === 0) {
    return { status: 'cancelled' };
  }
  return { status: 'selected', uris: files.slice(0, limit).map(file => URL.createObjectURL(file)) };
}

export const imagePicker = {
  takePhoto: () => pickPhotos('camera', 1),
  choosePhotos: ({ limit }) => pickPhotos('gallery', limit),
};

export const documentPicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles({ accept: '.csv,.xlsx', multiple: false });
    if (!file) {
      return { status: 'cancelled' };
    }
    return {
      status: 'selected',
      uri: URL.createObjectURL(file),
      fileName: file.name,
      byteCount: file.size,
    };
  },
};
