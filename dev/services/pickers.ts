import type { PickedFile, Pickers } from '@/services/types';

import { deviceStore } from '../device/device-store';
import { writeTemporaryBlob } from './files';

async function copyPickedFile(file: File): Promise<PickedFile> {
  const blob = new Blob([await file.arrayBuffer()]);
  return { uri: writeTemporaryBlob(blob), name: file.name, mime: file.type || null };
}

async function showFileChooser(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], copyPickedFile));
}

export const pickers: Pickers = {
  async pickPhotos({ allowsMultiple }) {
    const status = deviceStore.getState().permissions.photos;
    if (status === 'denied' || status === 'blocked') return 'denied';
    return showFileChooser('image/*', allowsMultiple);
  },
  pickFiles: ({ allowsMultiple }) => showFileChooser('', allowsMultiple),
};
