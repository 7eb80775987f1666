import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { FormInputField } from '../../components/InputField';
import { layout } from '../../components/layout';
import { OptionSheet } from '../../components/OptionSheet';
import { Toggle } from '../../components/Toggle';
import { Typography } from '../../components/Typography';
import { sumBy } from '../../lib/collections';
import { SPACING } from '../../theme/tokens';
import { getMaterialIcon } from '../materials/materialIcons';
import { formatFileSize, getMimeType, type Draft, type UploadFormValues } from './drafts.rules';
import { PhotoStrip } from './PhotoStrip';

const KINDS = ['syllabus', 'notes', 'slides', 'guide', 'other'] as const;

interface DraftCardProps {
  draft: Draft;
  control: Control<UploadFormValues>;
  index: number;
  onChange: (draft: Draft) => void;
  onRemove: () => void;
}

export function DraftCard({
  draft,
  control,
  index,
  onChange,
  onRemove,
}: DraftCardProps): ReactNode {
  const { t } = useTranslation();
  const [isKindSheetVisible, setIsKindSheetVisible] = useState(false);
  const { source, kind, files } = draft;
  const title = {
    file: draft.name,
    photos: t('uploads.photos.title', { count: files.length }),
    note: t('uploads.note.title'),
  }[source];

  return (
    <Card style={styles.card}>
      <View style={[layout.row, layout.stack]}>
        <IconTile {...getMaterialIcon({ kind, mimeType: getMimeType(draft) })} />
        <View style={layout.fill}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {title}
          </Typography>
          {files.length > 0 && (
            <Typography variant="caption" color="textSecondary">
              {formatFileSize(sumBy(files, (file) => file.sizeBytes))}
            </Typography>
          )}
        </View>
        <IconButton
          icon={X}
          variant="plain"
          label={t('uploads.remove', { title })}
          onPress={onRemove}
        />
      </View>
      {source === 'photos' && (
        <PhotoStrip
          photos={files}
          onChange={(photos) =>
            photos.length > 0 ? onChange({ ...draft, files: photos }) : onRemove()
          }
        />
      )}
      {source !== 'file' && (
        <FormInputField
          control={control}
          name={`drafts.${index}.name`}
          label={t('uploads.name')}
          selectTextOnFocus
          returnKeyType="done"
        />
      )}
      {source === 'note' && (
        <FormInputField
          control={control}
          name={`drafts.${index}.text`}
          label={t('uploads.note.label')}
          placeholder={t('uploads.note.placeholder')}
          multiline
          autoFocus
          style={styles.note}
        />
      )}
      {files.length > 1 && (
        <View style={layout.rowBetween}>
          <Typography variant="label" color="textSecondary" style={layout.shrink}>
            {t('uploads.photos.combine')}
          </Typography>
          <Toggle
            label={t('uploads.photos.combine')}
            isOn={draft.isCombined}
            onChange={(isCombined) => onChange({ ...draft, isCombined })}
          />
        </View>
      )}
      {kind !== 'recording' && (
        <View style={layout.rowBetween}>
          <Typography variant="label" color="textSecondary">
            {t('uploads.kind')}
          </Typography>
          <Chip
            tone="primary"
            trailingIcon={ChevronDown}
            label={t(`materials.kinds.${kind}`)}
            onPress={() => setIsKindSheetVisible(true)}
          />
        </View>
      )}
      <OptionSheet
        isVisible={isKindSheetVisible}
        title={t('uploads.kind')}
        onClose={() => setIsKindSheetVisible(false)}
        options={KINDS.map((option) => ({
          title: t(`materials.kinds.${option}`),
          subtitle: t(`uploads.kindHints.${option}`),
          leading: <IconTile {...getMaterialIcon({ kind: option, mimeType: '' })} />,
          isChecked: option === kind,
          onSelect: () => onChange({ ...draft, kind: option }),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  note: { height: 170 },
});
