import type { Dependencies } from '../../dependencies';
import type { JobHandlers } from '../../jobs/jobTypes';

export const createStudySetJobs: (dependencies: Dependencies) => JobHandlers = () => ({});
