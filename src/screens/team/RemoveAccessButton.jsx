import { useNavigation } from '@react-navigation/native';

import { Button, useConfirmation } from '../../components';

/** Asks before `onRemove` ends the access of a member or a manager, then leaves the screen. */
export function RemoveAccessButton({ label, name, onRemove }) {
  const navigation = useNavigation();
  const confirm = useConfirmation();

  function confirmRemoval() {
    confirm({
      title: `${label}?`,
      message: `${name} will lose access to your properties, jobs and chats at once. Your records stay with you.`,
      confirmLabel: 'Remove access',
      isDestructive: true,
      onConfirm: onRemove,
      onSuccess: () => navigation.goBack(),
    });
  }

  return <Button label={label} variant="dangerText" onPress={confirmRemoval} />;
}
