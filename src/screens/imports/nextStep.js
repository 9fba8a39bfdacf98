import { formatCount } from '../../utils/text';
import { formatChanges } from './importKinds';

/** Returns the props of the `notice` that says where an import stands, and of the `button` that advances it. */
export function getNextStep(preview, unpinnedRows, actions) {
  const invalidCount = preview.rows.filter(row => row.status === 'invalid').length;
  const addressCount = new Set(unpinnedRows.map(row => row.address)).size;
  const changes = formatChanges(preview);

  if (invalidCount > 0) {
    return {
      notice: {
        tone: 'danger',
        title: `${formatCount(invalidCount, 'row')} to fix`,
        message: 'Correct your spreadsheet, then choose it again. Nothing has been saved.',
      },
      button: { label: 'Choose the corrected file', onPress: actions.chooseFile },
    };
  }
  if (addressCount > 0) {
    return {
      notice: {
        tone: 'warning',
        icon: 'map-marker-question-outline',
        title: `${formatCount(addressCount, 'address', 'addresses')} to pin`,
        message: 'A pin on the map lets us find artisans nearby.',
      },
      button: { label: 'Place the next pin', onPress: actions.placeNextPin },
    };
  }
  if (!preview.can_import) {
    return {
      notice: {
        title: 'Every pin is placed',
        message: 'We check the file once more before you import it.',
      },
      button: { label: 'Check again', onPress: actions.recheckFile },
    };
  }
  if (!changes) {
    return {
      notice: {
        title: 'Nothing new to import',
        message: 'Every row in this file is already in Ulofix.',
      },
      button: { label: 'Choose another file', onPress: actions.chooseFile },
    };
  }
  return {
    notice: {
      tone: 'success',
      title: 'Ready to import',
      message: `${changes}. Nothing is saved until you confirm.`,
    },
    button: { label: 'Import', onPress: actions.confirmImport },
  };
}
