import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Citation } from '../../api/generatedApi';
import { layout } from '../../components/layout';
import { groupBy } from '../../lib/collections';
import type { Tone } from '../../theme/tokens';
import { CitationChip } from './CitationChip';

interface CitationChipsProps {
  citations: Citation[];
  maxCount?: number;
  tone?: Tone;
}

/** Keeps the first citation of each page, slide or time, since the others would have identical chips. */
function listDistinctCitations(citations: Citation[]): Citation[] {
  const groups = groupBy(
    citations,
    ({ materialId, location }) => `${materialId}/${location?.value}`,
  );
  return [...groups.values()].flatMap((group) => group.slice(0, 1));
}

export function CitationChips({ citations, maxCount, tone }: CitationChipsProps): ReactNode {
  if (citations.length === 0) return null;
  const shownCitations = listDistinctCitations(citations).slice(0, maxCount);
  return (
    <View style={layout.wrap}>
      {shownCitations.map((citation, index) => (
        <CitationChip
          key={index}
          citation={citation}
          tone={tone}
          omitsName={citation.materialId === shownCitations[index - 1]?.materialId}
        />
      ))}
    </View>
  );
}
