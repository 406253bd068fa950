import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

// Names come from users' text, such as "Route 4 / AM.pdf", and become part of a file URI.
const RESERVED_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]{}^`]/g;

// In points. iOS takes its margins from this option, with a default of 0. Android uses `@page`.
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function getCacheFile(name) {
  return new File(Paths.cache, name.replace(RESERVED_NAME_CHARACTERS, '-'));
}

export const files = {
  /** Resolves to `{ name, size, formDataValue }`, or to null when the user cancels. */
  async pickFile(mimeTypes) {
    const { canceled, assets } = await DocumentPicker.getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    if (canceled) return null;

    const [{ name, size, uri, mimeType }] = assets;
    // Android's networking module refuses a file part without a content type.
    const type = mimeType ?? 'application/octet-stream';
    return { name, size, formDataValue: { uri, name, type } };
  },

  async shareTextFile({ name, mimeType, text }) {
    const file = getCacheFile(name);
    file.create({ overwrite: true });
    file.write(text);
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async printHtml(html) {
    try {
      await Print.printAsync({ html, margins: IOS_PAGE_MARGINS });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async shareHtmlAsPdf({ name, html }) {
    const { uri } = await Print.printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    const file = getCacheFile(name.endsWith('.pdf') ? name : `${name}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: name });
  },
};
