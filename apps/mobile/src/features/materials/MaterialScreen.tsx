import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { goBack } from '../../lib/navigation';
import { MaterialFailure } from './MaterialFailure';
import { MaterialHeader } from './MaterialHeader';
import { MaterialProgress } from './MaterialProgress';
import { useGetMaterialEntryQuery, type MaterialEntry } from './materials.endpoints';
import { needsReview } from './materialStatus.rules';
import { MaterialReader } from './reader/MaterialReader';
import { SnippetCard } from './SnippetCard';
import { useMaterialStatus } from './useMaterialStatus';

type MaterialParams = {
  materialId: string;
  passageId?: string;
  snippet?: string;
  /** Set by the Upload screen, whose material can be ready before this screen has loaded it. */
  isNew?: string;
};

function DeletedMaterial({ snippet }: { snippet?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<ScreenHeader />}
      footer={<Button label={t('common.close')} onPress={goBack} />}
    >
      <EmptyState title={t('materials.deleted.title')} message={t('materials.deleted.message')} />
      <SnippetCard snippet={snippet} />
    </ScrollScreen>
  );
}

function ExistingMaterial({
  entry,
  params,
}: {
  entry: MaterialEntry;
  params: MaterialParams;
}): ReactNode {
  const { t } = useTranslation();
  const status = useMaterialStatus(entry);
  const [wasPending] = useState(status.state !== 'ready' || params.isNew !== undefined);

  if (status.state === 'failed') return <MaterialFailure entry={entry} status={status} />;
  if (status.state === 'pending')
    return (
      <ScrollScreen
        header={<MaterialHeader entry={entry} />}
        footer={
          <Button variant="secondary" label={t('materials.progress.leave')} onPress={goBack} />
        }
      >
        <MaterialProgress entry={entry} status={status} />
      </ScrollScreen>
    );
  if (wasPending && needsReview(entry)) return <Redirect href={`/material/${entry.id}/review`} />;
  return <MaterialReader entry={entry} passageId={params.passageId} snippet={params.snippet} />;
}

export function MaterialScreen(): ReactNode {
  const params = useLocalSearchParams<MaterialParams>();
  const query = useGetMaterialEntryQuery(params.materialId);
  if (query.data === null) return <DeletedMaterial snippet={params.snippet} />;
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return <ExistingMaterial key={query.data.id} entry={query.data} params={params} />;
}
