import { ListRow, Notice, SectionHeader, useConfirmation, useToast } from '../../components';

/** The heading of a list, with a switch between its current and its archived records. */
export function ArchiveToggleHeader({ title, isArchived, onChange }) {
  return (
    <SectionHeader
      title={isArchived ? 'Archived' : title}
      actionLabel={isArchived ? 'Show current' : 'Show archived'}
      onAction={() => onChange(!isArchived)}
    />
  );
}

/** `noun` is `property` or `unit`, here and in `ArchivedNotice`. */
export function ArchiveRow({ noun, mutation }) {
  const confirm = useConfirmation();

  function confirmArchive() {
    confirm({
      title: `Archive this ${noun}?`,
      message:
        'It leaves your lists but keeps its history and any rent owed. You can restore it later.',
      confirmLabel: 'Archive',
      isDestructive: true,
      onConfirm: mutation.mutateAsync,
    });
  }

  return (
    <ListRow
      icon="archive-outline"
      tone="danger"
      title={`Archive ${noun}`}
      onPress={confirmArchive}
    />
  );
}

export function ArchivedNotice({ noun, canRestore, mutation }) {
  const toast = useToast();
  const restoreAction = {
    label: `Restore ${noun}`,
    isPending: mutation.isPending,
    onPress: () => mutation.mutate(undefined, { onError: toast.showError }),
  };
  return (
    <Notice
      tone="warning"
      icon="archive-outline"
      title={`This ${noun} is archived`}
      message="It takes no new leases or repairs."
      actions={canRestore ? [restoreAction] : []}
    />
  );
}
