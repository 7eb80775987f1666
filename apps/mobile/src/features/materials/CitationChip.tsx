import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Citation } from '../../api/generatedApi';
import { Chip } from '../../components/Chip';
import type { Tone } from '../../theme/tokens';
import { formatLocation, formatSource } from './formatLocation';
import { getMaterialIcon } from './materialIcons';
import { useGetMaterialEntryQuery } from './materials.endpoints';
import { openCitation } from './openCitation';

interface CitationChipProps {
  citation: Citation;
  tone?: Tone;
  /** For a chip that follows another of the same material. */
  omitsName?: boolean;
}

/** Names a citation's material and location, and opens the reader at its snippet. */
export function CitationChip({
  citation,
  tone = 'primary',
  omitsName,
}: CitationChipProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: entry } = useGetMaterialEntryQuery(citation.materialId);
  const onPress = (): void => openCitation(citation);
  if (entry === undefined) return null;
  if (entry === null)
    return <Chip icon={FileX} label={t('materials.deleted.chip')} onPress={onPress} />;

  const { location } = citation;
  return (
    <Chip
      icon={getMaterialIcon(entry).icon}
      tone={tone}
      label={
        omitsName && location ? formatLocation(location) : formatSource(entry.fileName, location)
      }
      onPress={onPress}
    />
  );
}
