/** Opens the browser's file chooser. Resolves to the File, or to null when it is cancelled. */
export function chooseBrowserFile(acceptedTypes = '') {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
