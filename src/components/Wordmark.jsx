import { AppText } from './AppText';

export function Wordmark() {
  return (
    <AppText role="heading" variant="display">
      Ulo
      <AppText variant="display" color="primary">
        fix
      </AppText>
    </AppText>
  );
}
