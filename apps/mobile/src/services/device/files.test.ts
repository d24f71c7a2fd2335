import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { currentToast } from '../toast';
import { eraseSharedFiles, saveFile } from './files';
import { pickFile } from './pick-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const bytes = new Uint8Array([37, 80, 68, 70]);

test('a payslip goes to the share sheet as a file, which signing out erases', async () => {
  await saveFile({ fileName: 'payslip.pdf', contentType: 'application/pdf; x=y', bytes });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/payslip\.pdf$/);
  expect(options.mimeType).toBe('application/pdf');
  expect(await new File(uri).bytes()).toEqual(bytes);

  eraseSharedFiles();
  expect(new File(uri).exists).toBe(false);
});

test("a picked file is read, and the picker's copy is removed", async () => {
  const copy = new File(Paths.cache, 'staff.csv');
  copy.create();
  copy.write(bytes);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'staff.csv', uri: copy.uri }],
  });
  expect(await pickFile()).toEqual({ name: 'staff.csv', bytes });
  expect(copy.exists).toBe(false);
});

test('dismissing the picker is silent, and a file that cannot be read is reported', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
  expect(currentToast.get()).toBeNull();

  getDocumentAsync.mockRejectedValue(new Error('Failed to read'));
  expect(await pickFile()).toBeNull();
  expect(currentToast.get().message).toMatch(/could not be read/);
});
