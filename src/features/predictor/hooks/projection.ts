import { createContext, use } from 'react';

import type { ProjectedRow } from '@/league/projection';

export const ProjectionContext = createContext<readonly ProjectedRow[]>([]);

export const useProjection = () => use(ProjectionContext);
