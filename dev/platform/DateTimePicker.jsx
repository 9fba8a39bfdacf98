import moment from 'moment';
import { Modal } from 'react-native';

import './DateTimePicker.css';

const DATE_FORMAT = 'YYYY-MM-DD';
const MODES = {
  date: { label: 'Choose a date', format: DATE_FORMAT },
  time: { label: 'Choose a time', format: 'HH:mm' },
};

/** Like the phone's pickers, changes only the part of `value` that `mode` names. */
function applyInput(value, mode, text) {
  const date = mode === 'date' ? text : moment(value).format(DATE_FORMAT);
  const time = mode === 'time' ? text : moment(value).format(MODES.time.format);
  return moment(`${date}T${time}`).toDate();
}

export function DateTimePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { label, format } = MODES[mode];
  const formatLimit = limit =>
    limit && mode === 'date' ? moment(limit).format(format) : undefined;

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(applyInput(value, mode, event.currentTarget.elements.selection.value));
  }

  return (
    <Modal transparent aria-label="Picker" onRequestClose={onCancel}>
      <div className="picker-backdrop">
        <form className="picker" onSubmit={handleSubmit}>
          <label>
            {label}
            <input
              required
              name="selection"
              type={mode}
              defaultValue={moment(value).format(format)}
              min={formatLimit(minimumDate)}
              max={formatLimit(maximumDate)}
            />
          </label>
          <div className="picker-actions">
            <button type="button" onClick={() => onCancel()}>
              Cancel
            </button>
            <button type="submit">OK</button>
          </div>
        </form>
      </div>
    </Modal>
  );
}
