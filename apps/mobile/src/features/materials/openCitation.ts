import { router } from 'expo-router';
import type { Citation } from '../../api/generatedApi';

export function openCitation({ materialId, passageId, snippet }: Citation): void {
  router.push({ pathname: '/material/[materialId]', params: { materialId, passageId, snippet } });
}
