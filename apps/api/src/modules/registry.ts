import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';
import type { JobHandlers } from '../jobs/jobTypes';
import { accountRoutes } from './account/account.routes';
import { authRoutes } from './auth/auth.routes';
import { billingRoutes } from './billing/billing.routes';
import { exportRoutes } from './export/export.routes';
import { healthRoutes } from './health/health.routes';
import { createMaterialJobs } from './materials/materials.jobs';
import { materialRoutes } from './materials/materials.routes';
import { createStudySetJobs } from './studySets/studySets.jobs';
import { studySetRoutes } from './studySets/studySets.routes';
import { createSyllabusJobs } from './syllabus/syllabus.jobs';
import { syllabusRoutes } from './syllabus/syllabus.routes';
import { syncRoutes } from './sync/sync.routes';
import { tutorRoutes } from './tutor/tutor.routes';

export const ROUTES: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...exportRoutes,
  ...syncRoutes,
  ...materialRoutes,
  ...syllabusRoutes,
  ...studySetRoutes,
  ...tutorRoutes,
];

export function createJobHandlers(dependencies: Dependencies): JobHandlers {
  return {
    ...createMaterialJobs(dependencies),
    ...createSyllabusJobs(dependencies),
    ...createStudySetJobs(dependencies),
  };
}
