import { lazy } from 'react';
import { Navigate, type RouteObject } from 'react-router';

import { CardsPage } from '@/console/src/pages/cards/CardsPage';
import { CategoriesPage } from '@/console/src/pages/categories/CategoriesPage';
import { DashboardPage } from '@/console/src/pages/dashboard/DashboardPage';
import { InspectionsPage } from '@/console/src/pages/inspections/InspectionsPage';
import { JobPage, ProjectRedirect } from '@/console/src/pages/jobs/JobPage';
import { JobsPage } from '@/console/src/pages/jobs/JobsPage';
import { KitsPage } from '@/console/src/pages/kits/KitsPage';
import { LabelsPage } from '@/console/src/pages/labels/LabelsPage';
import { BinsPage } from '@/console/src/pages/materials/BinsPage';
import { ItemPage } from '@/console/src/pages/materials/ItemPage';
import { MaterialsPage } from '@/console/src/pages/materials/MaterialsPage';
import { ReordersPage } from '@/console/src/pages/materials/ReordersPage';
import { PeoplePage } from '@/console/src/pages/people/PeoplePage';
import { PersonPage } from '@/console/src/pages/people/PersonPage';
import { PlacePage } from '@/console/src/pages/places/PlacePage';
import { PlacesPage } from '@/console/src/pages/places/PlacesPage';
import { RepairsPage } from '@/console/src/pages/repairs/RepairsPage';
import { ReportPage } from '@/console/src/pages/reports/ReportPage';
import { ReportsPage } from '@/console/src/pages/reports/ReportsPage';
import { NewTheftPage } from '@/console/src/pages/reports/theft/NewTheftPage';
import { TheftReportPage } from '@/console/src/pages/reports/theft/TheftReportPage';
import { RequestsPage } from '@/console/src/pages/requests/RequestsPage';
import { SettingsPage } from '@/console/src/pages/settings/SettingsPage';
import { PoolPage } from '@/console/src/pages/tools/PoolPage';
import { ToolPage } from '@/console/src/pages/tools/ToolPage';
import { ToolsPage } from '@/console/src/pages/tools/ToolsPage';
import { ArchivePage } from '@/console/src/removal/ArchivePage';
import { SessionSwitch } from '@/console/src/session/SessionSwitch';

import { ErrorPage } from './ErrorPage';
import { PageLoadError } from './PageLoadError';

// This page brings large libraries: the spreadsheet readers.
const ImportPage = lazy(() =>
  import('@/console/src/pages/import/ImportPage').catch(() => ({ default: PageLoadError })),
);

export const ROUTES: RouteObject[] = [
  {
    Component: SessionSwitch,
    ErrorBoundary: ErrorPage,
    children: [
      { index: true, element: <Navigate to="/dashboard" replace /> },
      { path: 'dashboard', Component: DashboardPage },
      { path: 'tools', Component: ToolsPage },
      { path: 'tools/:id', Component: ToolPage },
      { path: 'tools/pools/:id', Component: PoolPage },
      { path: 'categories', Component: CategoriesPage },
      { path: 'kits', Component: KitsPage },
      { path: 'inspections', Component: InspectionsPage },
      { path: 'repairs/:tableName?', Component: RepairsPage },
      { path: 'materials', Component: MaterialsPage },
      { path: 'materials/:id', Component: ItemPage },
      { path: 'bins', Component: BinsPage },
      { path: 'reorders', Component: ReordersPage },
      { path: 'places', Component: PlacesPage },
      { path: 'places/:id', Component: PlacePage },
      { path: 'jobs', Component: JobsPage },
      { path: 'jobs/:id', Component: JobPage },
      { path: 'projects', element: <Navigate to="/jobs" replace /> },
      { path: 'projects/:id', Component: ProjectRedirect },
      { path: 'requests', Component: RequestsPage },
      { path: 'people', Component: PeoplePage },
      { path: 'people/:id', Component: PersonPage },
      { path: 'cards', Component: CardsPage },
      { path: 'import', Component: ImportPage },
      { path: 'labels', Component: LabelsPage },
      { path: 'reports', Component: ReportsPage },
      { path: 'reports/:reportName', Component: ReportPage },
      { path: 'archive', Component: ArchivePage },
      { path: 'reports/theft/new', Component: NewTheftPage },
      { path: 'reports/theft/:reportId', Component: TheftReportPage },
      { path: 'settings', Component: SettingsPage },
      { path: '*', element: <Navigate to="/dashboard" replace /> },
    ],
  },
];
