import { AppText } from './AppText';
import { Column } from './Layout';

/** The opening heading and sentence of a screen. */
export function Intro({ title, message }) {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </Column>
  );
}
