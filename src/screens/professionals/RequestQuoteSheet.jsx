import { useNavigation } from '@react-navigation/native';

import { useInviteProfessional, useQuotableRequests } from '../../api/professionals';
import {
  AppText,
  BottomSheet,
  Button,
  Column,
  ErrorNotice,
  ListRow,
  ShowMoreButton,
  useToast,
} from '../../components';
import { formatRelativeTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';

/** Asks a favourite to quote on one of the user's open jobs or material requests, or on a new one. */
export function RequestQuoteSheet({ professional, onClose }) {
  const navigation = useNavigation();
  const toast = useToast();
  const requests = useQuotableRequests(professional);
  const invite = useInviteProfessional(professional);
  const newRequest = describeNewRequest(professional);

  function startNewRequest() {
    onClose();
    navigation.navigate(newRequest.routeName, newRequest.params);
  }

  function inviteToRequest(requestId) {
    invite.mutate(requestId, {
      onSuccess: () => {
        onClose();
        toast.showSuccess(`We asked ${professional.name} to quote.`);
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={invite.error} />
      <Button label={newRequest.label} icon="plus" onPress={startNewRequest} />
    </>
  );
  return (
    <BottomSheet title="Request quote" footer={footer} onClose={onClose}>
      <AppText color="textSecondary">
        {`We will notify ${professional.name}, even if you are outside their usual area.`}
      </AppText>
      <ErrorNotice error={requests.error} onRetry={requests.refetch} />
      <Column gap="none">
        {requests.data?.map(request => (
          <ListRow
            key={request.id}
            title={request.title}
            subtitle={joinParts(request.area_name, formatRelativeTime(request.created_at))}
            trailing={
              <Button
                label="Send"
                aria-label={`Send ${request.title}`}
                variant="tinted"
                isPending={invite.isPending && invite.variables === request.id}
                onPress={() => inviteToRequest(request.id)}
              />
            }
          />
        ))}
        <ShowMoreButton query={requests} />
      </Column>
    </BottomSheet>
  );
}

function describeNewRequest({ user_id: id, name, kind, trades }) {
  if (kind === 'supplier') {
    return {
      label: 'Start a new request',
      routeName: 'MaterialRequestForm',
      params: { invitedSupplier: { id, name } },
    };
  }
  return {
    label: 'Report a new issue',
    routeName: 'ReportIssue',
    params: { invitedArtisan: { id, name }, category: trades[0] },
  };
}
