import type { CaseQueue } from '@tramo/domain/schemas';
import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { AuditPage } from './features/audit/audit-page.tsx';
import { AssetsTab } from './features/availability/assets-tab.tsx';
import { AvailabilityPage } from './features/availability/availability-page.tsx';
import { FeaturesTab } from './features/availability/features-tab.tsx';
import { PreviewTab } from './features/availability/preview-tab.tsx';
import { CaseView } from './features/cases/case-view.tsx';
import { QueuePage } from './features/cases/queue-page.tsx';
import { OperationsPage } from './features/operations/operations-page.tsx';
import { PartnersTab } from './features/partners/partners-tab.tsx';
import { RatesPage } from './features/rates/rates-page.tsx';
import { ConsoleLayout } from './layout/console-layout.tsx';
import { NotFoundPage, RenderErrorPage } from './layout/error-pages.tsx';

function createQueueRoute(path: string, queue: CaseQueue): RouteObject {
  return {
    path,
    element: <QueuePage key={queue} queue={queue} />,
    children: [{ path: ':milestoneId', element: <CaseView /> }],
  };
}

const pageRoutes: RouteObject[] = [
  { path: 'disputes?', element: <Navigate replace to="/disputes/open" /> },
  createQueueRoute('disputes/open', 'open'),
  createQueueRoute('disputes/resolved', 'resolved'),
  createQueueRoute('overdue', 'overdue'),
  {
    path: 'availability',
    element: <AvailabilityPage />,
    children: [
      { index: true, element: <Navigate replace to="assets" /> },
      { path: 'assets', element: <AssetsTab /> },
      { path: 'features', element: <FeaturesTab /> },
      { path: 'partners', element: <PartnersTab /> },
      { path: 'preview', element: <PreviewTab /> },
    ],
  },
  { path: 'rates', element: <RatesPage /> },
  { path: 'operations', element: <OperationsPage /> },
  { path: 'audit', element: <AuditPage /> },
  { path: '*', element: <NotFoundPage /> },
];

export const router = createBrowserRouter(
  [{ path: '/', element: <ConsoleLayout />, errorElement: <RenderErrorPage />, children: pageRoutes }],
  { basename: '/console' },
);
