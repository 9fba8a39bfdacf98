import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section } from '../../../components';
import { formatNaira } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { ADVANCE_STATUSES } from '../advanceStatuses';
import { isAllowed } from './jobFacts';

function describeAdvanceLink(job) {
  const link = { icon: 'cash-fast', tone: 'escrow', routeName: 'AdvanceRequest' };
  const latest = job.advances.at(-1);
  if (isAllowed(job, 'request_advance')) {
    const subtitle =
      latest?.status === 'rejected'
        ? 'Your last request was not approved'
        : `Up to ${formatNaira(job.advance_available_kobo)}, before your first progress update`;
    return { ...link, title: 'Request advance', subtitle };
  }
  if (!latest || job.viewer_side === 'client') {
    return undefined;
  }
  const subtitle = joinParts(
    formatNaira(latest.amount_kobo),
    ADVANCE_STATUSES[latest.status].label,
  );
  return { ...link, title: 'Advances', subtitle };
}

function listWorkLinks(job) {
  return [
    describeAdvanceLink(job),
    isAllowed(job, 'propose_visit') && {
      icon: 'calendar-plus',
      tone: 'info',
      title: 'Propose a visit',
      subtitle: 'Agree on a day and time',
      routeName: 'VisitProposal',
    },
    isAllowed(job, 'propose_change_order') && {
      icon: 'playlist-plus',
      tone: 'primary',
      title: 'Propose extra work',
      subtitle: 'The client pays before you start it',
      routeName: 'ChangeOrderEditor',
    },
    isAllowed(job, 'post_progress') && {
      icon: 'package-variant-closed',
      tone: 'warning',
      title: 'Get materials',
      subtitle: 'Ask suppliers to deliver here',
      routeName: 'MaterialRequestForm',
    },
    isAllowed(job, 'raise_dispute') && {
      icon: 'scale-balance',
      tone: 'danger',
      title: 'Raise dispute',
      subtitle: 'Ask Ulofix to step in',
      routeName: 'RaiseDispute',
      params: { escrowId: job.escrow.id },
    },
  ].filter(Boolean);
}

/** The side steps of a funded job, each of which has a screen of its own. */
export function WorkActions({ job }) {
  const navigation = useNavigation();
  const links = listWorkLinks(job);
  if (links.length === 0) {
    return null;
  }
  return (
    <Section title="Manage">
      <RowGroup>
        {links.map(({ routeName, params = { jobId: job.id }, ...rowProps }) => (
          <ListRow
            key={routeName}
            aria-label={rowProps.title}
            accessibilityHint={rowProps.subtitle}
            onPress={() => navigation.navigate(routeName, params)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
