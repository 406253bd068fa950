import { createFakeFiles, createPickedFile } from '../fakes/phone/files';

function openFileChooser(mimeTypes) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.addEventListener('change', () => resolve(createPickedFile(input.files[0])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function downloadFile({ name, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function openPrintDialog(html) {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}

/** The fake files adapter, which also opens the browser's file chooser, download and print dialog. */
export function createBrowserFiles() {
  const fakeFiles = createFakeFiles();
  return {
    ...fakeFiles,
    async pickFile(mimeTypes) {
      return (await fakeFiles.pickFile()) ?? openFileChooser(mimeTypes);
    },
    async shareTextFile(file) {
      await fakeFiles.shareTextFile(file);
      downloadFile(file);
    },
    async printHtml(html) {
      await fakeFiles.printHtml(html);
      openPrintDialog(html);
    },
    // A browser creates a PDF through its print dialog.
    async shareHtmlAsPdf(file) {
      await fakeFiles.shareHtmlAsPdf(file);
      openPrintDialog(file.html);
    },
  };
}
