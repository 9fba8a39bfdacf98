import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';

// Android gives a CSV file from a Windows mail attachment the type of an XLS file.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls].flat();

// The picker's own URI can stop being readable between an import's preview and its commit.
async function copyToCache(uri, fileName) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`copy picked document to cache: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({ type: SPREADSHEET_TYPES });
      const fileName = file.name ?? 'spreadsheet';
      const uri = await copyToCache(file.uri, fileName);
      return { status: 'selected', uri, fileName, byteCount: file.size ?? undefined };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
