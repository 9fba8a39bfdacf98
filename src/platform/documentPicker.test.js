import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const pickedFile = { uri: 'content://downloads/7', name: 'units.csv', size: 120 };

test('returns the local copy of the picked file', async () => {
  pick.mockResolvedValue([pickedFile]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/units.csv' }]);

  expect(await documentPicker.pickSpreadsheet()).toEqual({
    status: 'selected',
    uri: 'file:///cache/units.csv',
    fileName: 'units.csv',
    byteCount: 120,
  });
});

test('returns the cancelled status when the user closes the picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickSpreadsheet()).toEqual({ status: 'cancelled' });
});

test('rejects when the file cannot be copied', async () => {
  pick.mockResolvedValue([pickedFile]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('No space left');
});
