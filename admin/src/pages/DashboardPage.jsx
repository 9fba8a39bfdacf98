import { Landmark, Send, ShieldCheck, Wallet } from 'lucide-react';
import { Link } from 'react-router';

import { formatDateTime } from '../../../src/utils/dates';
import { formatInteger } from '../../../src/utils/decimal';
import { formatNaira } from '../../../src/utils/money';
import { formatCount } from '../../../src/utils/text';
import { useDashboard } from '../api/records';
import { Page } from '../components/Page';
import { Notice, QueryView } from '../components/StateViews';
import { BANK_QUEUES, DECISION_QUEUES } from '../layout/navigation';

export function DashboardPage() {
  return (
    <Page title="Dashboard" description="What is waiting for you, and the money that Ulofix holds.">
      <QueryView query={useDashboard()}>
        {dashboard => (
          <>
            <LedgerAuditNotice audit={dashboard.ledger_audit} />
            <h2>Waiting for you</h2>
            <QueueTiles dashboard={dashboard} />
            <h2>Funds held</h2>
            <FundTiles dashboard={dashboard} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

function LedgerAuditNotice({ audit }) {
  if (!audit) {
    return <Notice tone="neutral" message="The daily ledger audit has not run yet." />;
  }
  const subject = `The ledger audit of ${formatDateTime(audit.finished_at)}`;
  if (audit.problems.length === 0) {
    return (
      <Notice
        tone="success"
        message={`${subject} passed. Every balance agrees with its transfers.`}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      message={`${subject} found ${formatCount(audit.problems.length, 'problem')}. Send no payouts until an engineer has checked.`}
    >
      <ul className="problem-list identifier">
        {audit.problems.map(problem => (
          <li key={problem}>{problem}</li>
        ))}
      </ul>
    </Notice>
  );
}

function QueueTiles({ dashboard }) {
  const queues = [...DECISION_QUEUES, ...(dashboard.has_bank_transfer_gateway ? BANK_QUEUES : [])];
  return (
    <div className="tile-grid">
      {queues.map(({ path, label, icon, countField }) => (
        <Link key={path} to={path}>
          <Tile
            label={label}
            icon={icon}
            tone={dashboard[countField] > 0 ? 'primary' : 'neutral'}
            value={formatInteger(dashboard[countField])}
          />
        </Link>
      ))}
    </div>
  );
}

function FundTiles({ dashboard }) {
  const {
    escrow_kobo: escrowKobo,
    wallet_kobo: walletKobo,
    pending_withdrawal_kobo: withdrawalKobo,
  } = dashboard;
  return (
    <div className="tile-grid">
      <Tile label="In escrow" icon={ShieldCheck} tone="escrow" value={formatNaira(escrowKobo)} />
      <Tile label="In wallets" icon={Wallet} tone="success" value={formatNaira(walletKobo)} />
      <Tile
        label="Being withdrawn"
        icon={Send}
        tone="warning"
        value={formatNaira(withdrawalKobo)}
      />
      <Tile
        label="Total owed to users"
        icon={Landmark}
        tone="info"
        value={formatNaira(escrowKobo + walletKobo + withdrawalKobo)}
      />
    </div>
  );
}

function Tile({ label, icon: Icon, tone, value }) {
  return (
    <div className="card tile">
      <span className={`icon-tile tone-${tone}`}>
        <Icon />
      </span>
      <span className="muted">{label}</span>
      <strong>{value}</strong>
    </div>
  );
}
