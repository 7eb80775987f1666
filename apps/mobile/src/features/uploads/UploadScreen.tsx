import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MascotBubble } from '../../components/MascotBubble';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useShowToast } from '../../components/ToastProvider';
import { Typography } from '../../components/Typography';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { ClassRecord } from '../../db/records';
import { useIsOnline, useSession } from '../../store/SessionContext';
import { useGetClassQuery } from '../classes/classes.endpoints';
import { deleteMaterial } from '../materials/deleteMaterial';
import { DraftCard } from './DraftCard';
import { listNewUploads } from './drafts.rules';
import { CompactSourcePicker, SourcePicker, type MaterialSource } from './SourcePicker';
import { enqueueUploads } from './uploadStore';
import { useDrafts } from './useDrafts';

const DRAFT_SKELETON_HEIGHTS = [120];

interface UploadFormProps {
  classRecord: ClassRecord;
  isSyllabus: boolean;
  /** A failed material, which is deleted once its replacement is queued. */
  replacedId?: string;
}

function UploadForm({ classRecord, isSyllabus, replacedId }: UploadFormProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const writeRecords = useWriteRecords();
  const form = useDrafts(isSyllabus ? 'syllabus' : undefined);
  const hasDrafts = form.drafts.length > 0;
  const allowLeaving = useDiscardGuard(hasDrafts);
  const plannedUploads = listNewUploads(form.drafts);
  const isSingleSyllabus = plannedUploads.length === 1 && plannedUploads[0]?.kind === 'syllabus';

  const submitForm = form.handleSubmit(async ({ drafts }) => {
    const newUploads = listNewUploads(drafts).map((upload) => ({
      ...upload,
      id: session.services.createId(),
    }));
    try {
      await enqueueUploads(session, classRecord.id, newUploads);
    } catch {
      return showToast({ message: t('common.saveFailed') });
    }
    if (replacedId) await writeRecords((writer) => deleteMaterial(writer, replacedId));
    allowLeaving();
    // A single material's screen leads on to its deadlines or its study sets.
    if (isSingleSyllabus || (newUploads.length === 1 && isOnline))
      router.replace(`/material/${newUploads[0]?.id}?isNew=true`);
    else router.dismissTo(`/class/${classRecord.id}?tab=materials`);
  });

  function selectSource(source: MaterialSource): void {
    if (source === 'recorder') router.replace(`/class/${classRecord.id}/record`);
    else void form.addDrafts(source);
  }

  const submitButton = (
    <Button
      label={
        isSingleSyllabus
          ? t('uploads.submitSyllabus')
          : t('uploads.submit', { count: plannedUploads.length })
      }
      isLoading={form.formState.isSubmitting}
      isDisabled={form.isPicking}
      onPress={submitForm}
    />
  );
  return (
    <ScrollScreen
      header={<ScreenHeader title={t(isSyllabus ? 'uploads.syllabusTitle' : 'uploads.title')} />}
      footer={hasDrafts && submitButton}
    >
      <Badge label={classRecord.name} color={classRecord.color} style={styles.classBadge} />
      <OfflineBanner message={t('uploads.offline')} />
      {!hasDrafts && (
        <MascotBubble>
          <Typography>{t(isSyllabus ? 'uploads.syllabusIntro' : 'uploads.intro')}</Typography>
        </MascotBubble>
      )}
      {form.drafts.map((draft, index) => (
        <DraftCard
          key={index}
          draft={draft}
          control={form.control}
          index={index}
          onChange={(changedDraft) => form.replaceDraft(index, changedDraft)}
          onRemove={() => form.removeDraft(index)}
        />
      ))}
      {form.isPicking && <Skeleton heights={DRAFT_SKELETON_HEIGHTS} />}
      {form.rejectedFiles.map(({ name, message }, index) => (
        <Banner key={index} tone="danger" icon={CircleAlert} title={name} message={message} />
      ))}
      {form.isCameraDenied && (
        <Banner
          tone="warning"
          icon={CameraOff}
          message={t('uploads.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: session.services.openSystemSettings }}
        />
      )}
      {hasDrafts ? (
        <View>
          <SectionHeader title={t('uploads.addMore')} />
          <CompactSourcePicker onSelect={selectSource} />
        </View>
      ) : (
        <SourcePicker canRecord={!isSyllabus} onSelect={selectSource} />
      )}
    </ScrollScreen>
  );
}

export function UploadScreen(): ReactNode {
  const { classId, kind, replacedId } = useLocalSearchParams<{
    classId: string;
    kind?: string;
    replacedId?: string;
  }>();
  const query = useGetClassQuery(classId);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  if (!query.data.isActive) return <Redirect href={`/class/${classId}?tab=materials`} />;
  return (
    <UploadForm classRecord={query.data} isSyllabus={kind === 'syllabus'} replacedId={replacedId} />
  );
}

const styles = StyleSheet.create({ classBadge: { alignSelf: 'flex-start' } });
