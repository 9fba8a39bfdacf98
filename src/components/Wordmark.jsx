import { AppText } from './AppText';

export function Wordmark() {
  return (
    <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
      Ulo
      <AppText variant="display" color="primary">
        fix
      </AppText>
    </AppText>
  );
}
