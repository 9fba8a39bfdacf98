import { BrowserRouter, Route, Routes } from 'react-router';

import { SessionProvider, useSession } from './auth/SessionProvider';
import { ToastProvider } from './components/ToastProvider';
import { Layout } from './layout/Layout';
import { AdvancesPage } from './pages/AdvancesPage';
import { AuditLogPage } from './pages/AuditLogPage';
import { BankCreditsPage } from './pages/bank/BankCreditsPage';
import { PayoutsPage } from './pages/bank/PayoutsPage';
import { CasePage } from './pages/cases/CasePage';
import { DisputesPage } from './pages/cases/DisputesPage';
import { UnconfirmedPage } from './pages/cases/UnconfirmedPage';
import { DashboardPage } from './pages/DashboardPage';
import { LookupPage } from './pages/lookup/LookupPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { SignInPage } from './pages/SignInPage';
import { VerificationsPage } from './pages/verifications/VerificationsPage';

export function App({ apiUrl }) {
  return (
    <BrowserRouter>
      <SessionProvider apiUrl={apiUrl}>
        <ToastProvider>
          <AppRoutes />
        </ToastProvider>
      </SessionProvider>
    </BrowserRouter>
  );
}

function AppRoutes() {
  const { isSignedIn } = useSession();
  if (!isSignedIn) {
    return <SignInPage />;
  }
  return (
    <Routes>
      <Route element={<Layout />}>
        <Route index element={<DashboardPage />} />
        <Route path="verifications" element={<VerificationsPage />} />
        <Route path="advances" element={<AdvancesPage />} />
        <Route path="disputes" element={<DisputesPage />} />
        <Route path="unconfirmed" element={<UnconfirmedPage />} />
        <Route path="cases/:escrowId" element={<CasePage />} />
        <Route path="bank-credits" element={<BankCreditsPage />} />
        <Route path="payouts" element={<PayoutsPage />} />
        <Route path="lookup" element={<LookupPage />} />
        <Route path="audit-log" element={<AuditLogPage />} />
        <Route path="*" element={<NotFoundPage />} />
      </Route>
    </Routes>
  );
}
