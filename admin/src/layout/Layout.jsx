import { LogOut } from 'lucide-react';
import { NavLink, Outlet } from 'react-router';

import { getErrorMessage } from '../../../src/api/ApiError';
import { formatInteger } from '../../../src/utils/decimal';
import { useDashboard } from '../api/records';
import { useCurrentAdmin, useSignOut } from '../api/session';
import { useSession } from '../auth/SessionProvider';
import { useToast } from '../components/ToastProvider';
import { Wordmark } from '../components/Wordmark';
import { NAVIGATION_GROUPS } from './navigation';

export function Layout() {
  const { data: dashboard } = useDashboard();

  return (
    <div className="layout">
      <header className="sidebar">
        <Wordmark />
        <nav aria-label="Main">
          {NAVIGATION_GROUPS.map(({ title, links }) => (
            <div key={title} className="navigation-group">
              <small>{title}</small>
              {links.map(link => (
                <SidebarLink key={link.path} {...link} count={dashboard?.[link.countField]} />
              ))}
            </div>
          ))}
        </nav>
        <CurrentAdmin />
      </header>
      <main>
        <Outlet />
      </main>
    </div>
  );
}

function SidebarLink({ path, label, icon: Icon, count }) {
  return (
    <NavLink to={path}>
      <Icon />
      {label}
      {count > 0 && <span className="pill tone-primary">{formatInteger(count)}</span>}
    </NavLink>
  );
}

function CurrentAdmin() {
  const { data: admin } = useCurrentAdmin();
  const { endSession } = useSession();
  const signOut = useSignOut();
  const showToast = useToast();

  function handleSignOut() {
    signOut.mutate(undefined, {
      onSuccess: () => endSession(),
      onError: error =>
        showToast({
          tone: 'danger',
          message: `You are still signed in. ${getErrorMessage(error)}`,
        }),
    });
  }

  return (
    <div className="current-admin">
      <p>
        <strong>{admin?.name}</strong>
        <small>{admin?.email}</small>
      </p>
      <button
        type="button"
        className="icon-button"
        aria-label="Sign out"
        title="Sign out"
        onClick={handleSignOut}
      >
        <LogOut />
      </button>
    </div>
  );
}
