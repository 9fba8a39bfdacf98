import {
  AppText,
  Button,
  DocumentButton,
  EmptyState,
  ErrorNotice,
  Intro,
  ListRow,
  RowGroup,
  Screen,
  Section,
  useUnsavedChangesGuard,
} from '../../components';
import { formatCount } from '../../utils/text';
import { formatChanges, IMPORT_KINDS } from './importKinds';
import { ImportPreview } from './ImportPreview';
import { useImport } from './useImport';

export function ImportScreen({ navigation, route }) {
  const { kind } = route.params;
  const importState = useImport(kind);
  const { preview, result, hasPins } = importState;
  useUnsavedChangesGuard(hasPins && !result);

  if (result) {
    return <ImportResult kind={kind} result={result} onDone={() => navigation.goBack()} />;
  }
  return preview ? (
    <ImportPreview importState={importState} />
  ) : (
    <ImportIntro kind={kind} importState={importState} />
  );
}

function ImportIntro({ kind, importState }) {
  const { title, headline, message, columns } = IMPORT_KINDS[kind];
  const footer = (
    <>
      <ErrorNotice error={importState.error} onRetry={importState.retryCheck} />
      <Button
        label="Choose a file"
        icon="file-upload-outline"
        isPending={importState.isChecking}
        onPress={importState.chooseFile}
      />
      <AppText variant="caption" align="center">
        Excel (.xlsx) or CSV, up to 5,000 rows or 5 MB
      </AppText>
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Intro title={headline} message={message} />
      <DocumentButton
        label="Get the template"
        icon="tray-arrow-down"
        action="share"
        url="/imports/{import_kind}/template.csv"
        path={{ import_kind: kind }}
        fileName={`ulofix-${kind}-template.csv`}
      />
      <Section title="Columns we read">
        <RowGroup>
          {columns.map(column => (
            <ListRow key={column.title} {...column} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function ImportResult({ kind, result, onDone }) {
  const changes = formatChanges(result);
  // A retry after a lost response reports no changes, because the first attempt made them.
  const saved = changes ? `We saved ${changes}.` : 'Everything in the file is now in Ulofix.';
  const invited =
    result.invitation_count > 0
      ? ` We are emailing ${formatCount(result.invitation_count, 'tenant')}.`
      : '';
  return (
    <Screen title={IMPORT_KINDS[kind].title} footer={<Button label="Done" onPress={onDone} />}>
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title="Import complete"
        message={saved + invited}
      />
    </Screen>
  );
}
