import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Citation } from '../../api/generatedApi';
import { Chip } from '../../components/Chip';
import { joinDetails } from '../../i18n/joinDetails';
import type { Tone } from '../../theme/tokens';
import { formatLocation } from './formatLocation';
import { getMaterialIcon } from './materialIcons';
import { useGetMaterialEntryQuery } from './materials.endpoints';
import { openCitation } from './openCitation';

/** Leaves room for the location, which would otherwise be the part that is cut off. */
const MAX_NAME_LENGTH = 22;

function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`;
}

interface CitationChipProps {
  citation: Citation;
  tone?: Tone;
}

/** Names a citation's material and location, and opens the reader at its snippet. */
export function CitationChip({ citation, tone = 'primary' }: CitationChipProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: entry } = useGetMaterialEntryQuery(citation.materialId);
  const onPress = (): void => openCitation(citation);
  if (entry === undefined) return null;
  if (entry === null)
    return <Chip icon={FileX} label={t('materials.deleted.chip')} onPress={onPress} />;

  const location = formatLocation(citation.location);
  return (
    <Chip
      icon={getMaterialIcon(entry).icon}
      tone={tone}
      label={location ? joinDetails(shortenName(entry.fileName), location) : entry.fileName}
      onPress={onPress}
    />
  );
}
