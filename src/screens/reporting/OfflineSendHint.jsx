import { IconLabel } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';

export function OfflineSendHint() {
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <IconLabel icon="cloud-upload-outline" label="We will send it when you are back online." />
  );
}
