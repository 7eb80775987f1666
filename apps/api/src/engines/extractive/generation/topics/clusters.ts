import { flatMapYielding, rankBy } from '../../../collections';
import type { Section } from '../analysis/outline';
import { getContentStems } from '../text/words';

/** A word that two headings share says more than one that their texts share. */
const NAME_SIMILARITY_WEIGHT = 0.5;

/** The unit of clustering. Its name is empty if it has no heading that names a subject. */
export interface Part extends Section {
  size: number;
}

interface Cluster {
  parts: Part[];
  size: number;
  nameStems: Set<string>;
  textStems: Set<string>;
}

interface ClusterOptions {
  minSize: number;
  maxCount: number;
}

function getCosineSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter((stem) => right.has(stem)).length;
  return sharedCount / (Math.sqrt(left.size * right.size) || 1);
}

function getSimilarity(cluster: Cluster, neighbor: Cluster | undefined): number {
  if (!neighbor) return -1;
  return (
    getCosineSimilarity(cluster.textStems, neighbor.textStems) +
    NAME_SIMILARITY_WEIGHT * getCosineSimilarity(cluster.nameStems, neighbor.nameStems)
  );
}

function mergeClusters(clusters: Cluster[]): Cluster {
  return {
    parts: clusters.flatMap(({ parts }) => parts),
    size: clusters.reduce((total, { size }) => total + size, 0),
    nameStems: new Set(clusters.flatMap(({ nameStems }) => [...nameStems])),
    textStems: new Set(clusters.flatMap(({ textStems }) => [...textStems])),
  };
}

/**
 * Groups consecutive parts. The smallest group joins the neighbor whose vocabulary is closer,
 * until there are at most `maxCount` groups and each has `minSize`.
 */
export async function clusterParts(
  parts: Part[],
  { minSize, maxCount }: ClusterOptions,
): Promise<Part[][]> {
  const clusters = await flatMapYielding(parts, (part): Cluster[] => [
    {
      parts: [part],
      size: part.size,
      nameStems: new Set(getContentStems(part.name)),
      textStems: new Set(part.lines.flatMap(({ text }) => getContentStems(text))),
    },
  ]);
  while (clusters.length > 1) {
    const [smallest] = rankBy(clusters, ({ size }) => -size);
    if (!smallest || (smallest.size >= minSize && clusters.length <= maxCount)) break;
    const index = clusters.indexOf(smallest);
    const joinsNext =
      getSimilarity(smallest, clusters[index + 1]) > getSimilarity(smallest, clusters[index - 1]);
    const startIndex = joinsNext ? index : index - 1;
    clusters.splice(startIndex, 2, mergeClusters(clusters.slice(startIndex, startIndex + 2)));
  }
  return clusters.map((cluster) => cluster.parts);
}
