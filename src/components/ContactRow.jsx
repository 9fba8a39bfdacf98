import { useAsyncAction } from '../hooks/useAsyncAction';
import { usePlatform } from '../platform/PlatformContext';
import { formatPhoneNumber } from '../utils/phone';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';
import { useToast } from './overlay/ToastProvider';

/** A `ListRow` of the API's `Contact`, with a call button when it has a phone number. */
export function ContactRow({ contact, ...rowProps }) {
  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          leading={<Avatar name={contact.name} size={40} />}
          title={contact.name}
          {...rowProps}
        />
      </Column>
      <CallButton contact={contact} />
    </Row>
  );
}

/** Opens the dialler. On a device that has none, it shows the number. */
export function CallButton({ contact: { name, phone } }) {
  const { system } = usePlatform();
  const toast = useToast();
  const { run } = useAsyncAction(() => system.openUrl(`tel:${phone}`), {
    onError: () => toast.showInfo(`Call ${name} on ${formatPhoneNumber(phone)}.`),
  });
  if (!phone) {
    return null;
  }
  return <IconButton icon="phone-outline" label={`Call ${name}`} onPress={run} />;
}
