import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, ContactRow, FormScreen, RowGroup, useConfirmation } from '../../components';

/** Changes or ends the access of a member or a hired manager. `children` are the fields of `form`. */
export function EditAccessForm({
  form,
  contact,
  contactSubtitle,
  removeLabel,
  onSave,
  onRemove,
  children,
}) {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const [isRemoving, setIsRemoving] = useState(false);

  async function confirmRemoval() {
    setIsRemoving(true);
    await confirm({
      title: `${removeLabel}?`,
      message: `${contact.name} will lose access to your properties, jobs and chats at once. Your records stay with you.`,
      confirmLabel: 'Remove access',
      isDestructive: true,
      onConfirm: onRemove,
      onSuccess: () => navigation.goBack(),
    });
    setIsRemoving(false);
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Save changes"
      successMessage="Access updated."
      onSubmit={onSave}
      onSuccess={() => navigation.goBack()}
      isGuarded={!isRemoving}
    >
      <RowGroup>
        <ContactRow contact={contact} subtitle={contactSubtitle} />
      </RowGroup>
      {children}
      <Button label={removeLabel} variant="dangerText" onPress={confirmRemoval} />
    </FormScreen>
  );
}
