import devicePickers from '@guidao/mobile/adapters/pickers';

function chooseFiles(accept, multiple) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('cancel', () => resolve([]));
    input.addEventListener('change', () =>
      resolve(
        [...input.files].map((file) => ({
          kind: file.type.startsWith('image/') ? 'image' : 'pdf',
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        })),
      ),
    );
    input.click();
  });
}

export default {
  ...devicePickers,
  takePhoto: () => chooseFiles('image/*', false),
  pickPhotos: (maxCount) => chooseFiles('image/*', maxCount > 1),
  pickDocuments: () => chooseFiles('application/pdf,image/*', true),
};
