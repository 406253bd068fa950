import { files } from '@ridebell/mobile/src/adapters/files';
import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

// expo-file-system runs on its own in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ASSET = { name: 'riders.csv', size: 42, uri: 'file:///cache/1.csv', mimeType: 'text/csv' };

async function readSharedFile() {
  const [uri, { mimeType }] = Sharing.shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, text: await file.text() };
}

describe('pickFile', () => {
  test('requests a readable copy of a file of the given types', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

    await files.pickFile(['text/csv']);

    expect(DocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith({
      type: ['text/csv'],
      copyToCacheDirectory: true,
    });
  });

  test("returns the file as a part for React Native's FormData", async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

    expect(await files.pickFile(['text/csv'])).toEqual({
      name: 'riders.csv',
      size: 42,
      formDataValue: { uri: ASSET.uri, name: 'riders.csv', type: 'text/csv' },
    });
  });

  test('gives a generic content type to a file that has none', async () => {
    const assets = [{ ...ASSET, mimeType: undefined }];
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });

    const { formDataValue } = await files.pickFile(['*/*']);

    expect(formDataValue.type).toBe('application/octet-stream');
  });

  test('returns null when the user cancels', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile(['text/csv'])).toBeNull();
  });
});

describe('shareTextFile', () => {
  const textFile = { name: 'trips.csv', mimeType: 'text/csv', text: 'date,rider' };

  test('shares a file with the given name, type and text', async () => {
    await files.shareTextFile(textFile);

    expect(await readSharedFile()).toEqual(textFile);
  });

  test('replaces an earlier file of the same name', async () => {
    await files.shareTextFile(textFile);

    await files.shareTextFile({ ...textFile, text: 'date' });

    expect(await readSharedFile()).toMatchObject({ text: 'date' });
  });

  test('replaces path and URI delimiters in the name', async () => {
    await files.shareTextFile({ ...textFile, name: 'Route#4/AM.csv' });

    expect(await readSharedFile()).toMatchObject({ name: 'Route-4-AM.csv' });
  });
});

describe('printHtml', () => {
  test('opens the print dialog for the HTML', async () => {
    await files.printHtml('<h1>Route 4</h1>');

    expect(Print.printAsync).toHaveBeenLastCalledWith({
      html: '<h1>Route 4</h1>',
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    });
  });

  test('resolves when the user closes the dialog', async () => {
    Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(files.printHtml('<h1>Route 4</h1>')).resolves.toBeUndefined();
  });

  test('rejects when printing fails', async () => {
    Print.printAsync.mockRejectedValueOnce(new Error('Printing job failed'));

    await expect(files.printHtml('<h1>Route 4</h1>')).rejects.toThrow('Printing job failed');
  });
});

describe('shareHtmlAsPdf', () => {
  test.each(['manifest', 'manifest.pdf'])('shares the name %s as manifest.pdf', async (name) => {
    Print.printToFileAsync.mockImplementation(async ({ html }) => {
      const pdfFile = new File(Paths.cache, 'generated.pdf');
      pdfFile.write(`PDF of ${html}`);
      return { uri: pdfFile.uri };
    });

    await files.shareHtmlAsPdf({ name, html: '<h1>Route 4</h1>' });

    expect(await readSharedFile()).toEqual({
      name: 'manifest.pdf',
      mimeType: 'application/pdf',
      text: 'PDF of <h1>Route 4</h1>',
    });
  });
});
