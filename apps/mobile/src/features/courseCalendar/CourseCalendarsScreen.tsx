import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { InputField } from '../../components/InputField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MascotBubble } from '../../components/MascotBubble';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useSession } from '../../store/SessionContext';
import { getCalendarErrorMessage } from './calendarError';
import { CalendarLinkRow } from './CalendarLinkRow';
import { useListCalendarLinksQuery } from './courseCalendar.endpoints';
import { importCalendarFile, importCalendarLink } from './importCalendar';

const COURSE_SITES = ['Canvas', 'Moodle', 'Blackboard', 'Brightspace'] as const;
/** Android reports some downloaded .ics files with the generic type. */
const CALENDAR_MIME_TYPES = ['text/calendar', 'application/octet-stream'];

export function CourseCalendarsScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { data: links = [] } = useListCalendarLinksQuery();
  const [linkText, setLinkText] = useState('');
  const [linkError, setLinkError] = useState<string>();
  const [fileError, setFileError] = useState<string>();
  const [isImporting, setIsImporting] = useState(false);

  async function importLink(): Promise<void> {
    setLinkError(undefined);
    setIsImporting(true);
    try {
      router.navigate(`/course-calendar/${await importCalendarLink(session, linkText)}`);
      setLinkText('');
    } catch (error) {
      setLinkError(getCalendarErrorMessage(error));
    }
    setIsImporting(false);
  }

  async function importFile(): Promise<void> {
    setFileError(undefined);
    try {
      const [file] = await session.services.pickers.pickDocuments({
        mimeTypes: CALENDAR_MIME_TYPES,
        isMultiple: false,
      });
      if (file) router.navigate(`/course-calendar/${await importCalendarFile(session, file)}`);
    } catch (error) {
      setFileError(getCalendarErrorMessage(error));
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('courseCalendar.title')} />}
      footer={
        <Button
          label={t('courseCalendar.importLink')}
          isLoading={isImporting}
          onPress={importLink}
        />
      }
    >
      {links.length === 0 ? (
        <MascotBubble>
          <Typography>{t('courseCalendar.introduction')}</Typography>
        </MascotBubble>
      ) : (
        <ListGroup>
          {links.map((link) => (
            <CalendarLinkRow key={link.id} link={link} />
          ))}
        </ListGroup>
      )}
      <InputField
        label={t(links.length === 0 ? 'courseCalendar.link' : 'courseCalendar.anotherLink')}
        placeholder={t('courseCalendar.linkPlaceholder')}
        hint={t('courseCalendar.linkHint')}
        error={linkError}
        icon={Link}
        value={linkText}
        onChangeText={setLinkText}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={importLink}
      />
      <TextButton label={t('courseCalendar.importFile')} onPress={importFile} />
      {fileError !== undefined && <Banner tone="danger" icon={CircleAlert} message={fileError} />}
      <View>
        <SectionHeader title={t('courseCalendar.help.title')} />
        <ListGroup>
          {COURSE_SITES.map((site) => (
            <ListRow key={site} title={site} subtitle={t(`courseCalendar.help.${site}`)} />
          ))}
        </ListGroup>
      </View>
    </ScrollScreen>
  );
}
