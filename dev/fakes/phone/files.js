/** Returns the result of `pickFile` for a web `File`. */
export function createPickedFile(file) {
  return { name: file.name, size: file.size, formDataValue: file };
}

export function createFakeFiles() {
  const sharedFiles = [];
  const printedHtml = [];
  let nextFile = null;

  return {
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file && createPickedFile(file);
    },
    async shareTextFile({ name, mimeType, text }) {
      sharedFiles.push({ name, mimeType, text });
    },
    async printHtml(html) {
      printedHtml.push(html);
    },
    async shareHtmlAsPdf({ name, html }) {
      sharedFiles.push({ name, mimeType: 'application/pdf', html });
    },

    // Controls and records

    /** Sets the file for the next pick; without one, the user cancels. `content` is text or bytes. */
    setNextFile({ name, content, mimeType = 'text/csv' }) {
      nextFile = new File([content], name, { type: mimeType });
    },
    sharedFiles,
    printedHtml,
  };
}
