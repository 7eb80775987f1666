import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import type { MaterialPart } from '../../api/generatedApi';
import { RequestError } from '../../api/sendRequest';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { useSession } from '../../store/SessionContext';
import { useColors } from '../../theme/theme';
import { downloadOriginal } from './materialCache';
import type { MaterialEntry } from './materials.endpoints';

interface OriginalFileRowProps {
  entry: MaterialEntry;
  part: MaterialPart;
}

/** Its sheet stays open, because iOS would dismiss the system's viewer along with the sheet. */
export function OriginalFileRow({ entry, part }: OriginalFileRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const session = useSession();
  const [isDownloading, setIsDownloading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function openOriginal(): Promise<void> {
    if (isDownloading) return;
    setIsDownloading(true);
    setErrorMessage(null);
    try {
      const path = await downloadOriginal(session, entry, part).finally(() =>
        setIsDownloading(false),
      );
      await session.services.sharing.openFile(path, part.mimeType);
    } catch (error) {
      setErrorMessage(
        error instanceof RequestError ? getErrorMessage(error) : t('materials.menu.noViewer'),
      );
    }
  }

  return (
    <ListRow
      title={t('materials.menu.original')}
      subtitle={
        entry.partCount > 1 &&
        t('materials.menu.part', { number: part.partIndex + 1, total: entry.partCount })
      }
      leading={<IconTile icon={ExternalLink} />}
      trailing={isDownloading && <ActivityIndicator aria-hidden color={colors.primaryText} />}
      onPress={openOriginal}
    >
      {errorMessage !== null && (
        <Typography role="alert" variant="caption" color="dangerText">
          {errorMessage}
        </Typography>
      )}
    </ListRow>
  );
}
