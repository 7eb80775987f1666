import type { ReactNode } from 'react';
import type { SearchResult } from '../../api/generatedApi';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import { formatSource } from '../materials/formatLocation';
import { useGetMaterialEntryQuery } from '../materials/materials.endpoints';
import { openCitation } from '../materials/openCitation';

const WORD = /([\p{L}\d]{3,})/gu;

interface PassageRowProps {
  result: SearchResult;
  searchText: string;
}

export function PassageRow({
  result: { heading, citation },
  searchText,
}: PassageRowProps): ReactNode {
  const fileName = useGetMaterialEntryQuery(citation.materialId).currentData?.fileName ?? '';
  const searchWords = searchText.toLowerCase().match(WORD) ?? [];
  const source = formatSource(fileName, citation.location);

  function renderPart(part: string, index: number): ReactNode {
    if (!searchWords.some((word) => part.toLowerCase().startsWith(word))) return part;
    return (
      <Typography key={index} variant="bodyStrong" color="primaryText">
        {part}
      </Typography>
    );
  }

  return (
    <ListRow
      title={heading ?? source}
      subtitle={heading && source}
      label={joinDetails(heading, source, citation.snippet)}
      hasChevron
      onPress={() => openCitation(citation)}
    >
      <Typography numberOfLines={4}>{citation.snippet.split(WORD).map(renderPart)}</Typography>
    </ListRow>
  );
}
