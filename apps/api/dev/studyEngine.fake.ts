import type { StudyEngine } from '../src/engines/studyEngine';

export interface FaultyStudyEngine extends StudyEngine {
  /** Generation from any of these materials throws. */
  failingMaterialIds: Set<string>;
}

export function addGenerationFaults(engine: StudyEngine): FaultyStudyEngine {
  const failingMaterialIds = new Set<string>();
  return {
    ...engine,
    failingMaterialIds,
    generateStudySet: (request) =>
      request.materials.some((material) => failingMaterialIds.has(material.id))
        ? Promise.reject(new Error('Simulated generation failure'))
        : engine.generateStudySet(request),
  };
}
