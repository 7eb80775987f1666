import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { MascotBubble } from '../../components/MascotBubble';
import { RowList } from '../../components/RowList';
import { Screen, ScreenFooter, ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import type { ClassRecord } from '../../db/records';
import type { CourseCalendar } from '../../db/schema/courseCalendars';
import { SPACING } from '../../theme/tokens';
import { getClassLabel } from '../classes/classes.rules';
import { ClassPickerSheet } from '../classes/ClassPickerSheet';
import { NoClassesState } from '../classes/NoClassesState';
import { matchCourses, type CourseMatches } from './courseCalendar.rules';

interface CourseMatchStepProps {
  calendar: CourseCalendar;
  activeClasses: ClassRecord[];
  onDone: (matches: CourseMatches) => void;
}

export function CourseMatchStep({
  calendar,
  activeClasses,
  onDone,
}: CourseMatchStepProps): ReactNode {
  const { t } = useTranslation();
  const [choices, setChoices] = useState(calendar.courseMatches);
  const [editedCourse, setEditedCourse] = useState<string | null>(null);
  const matches = matchCourses({ ...calendar, courseMatches: choices }, activeClasses);
  const hasMatch = matches.some(({ classId }) => classId !== null);

  function chooseClass(classId: string | null): void {
    if (editedCourse !== null) setChoices([{ courseName: editedCourse, classId }, ...choices]);
  }

  function renderMatch({ courseName, classId }: CourseMatches[number]): ReactNode {
    const classRecord = activeClasses.find(({ id }) => id === classId);
    const title = courseName || t('courseCalendar.match.unnamedCourse');
    const choiceLabel = classRecord ? getClassLabel(classRecord) : t('courseCalendar.match.skip');
    const subtitle = t('courseCalendar.match.eventCount', {
      count: calendar.events.filter((event) => event.courseName === courseName).length,
    });
    return (
      <ListRow
        title={title}
        label={`${title}, ${subtitle}, ${choiceLabel}`}
        subtitle={subtitle}
        trailing={
          <Badge
            label={choiceLabel}
            color={classRecord?.color}
            trailingIcon={ChevronDown}
            style={styles.choice}
          />
        }
        onPress={() => setEditedCourse(courseName)}
      />
    );
  }

  const header = <ScreenHeader title={t('courseCalendar.match.title')} />;
  if (activeClasses.length === 0)
    return (
      <ScrollScreen header={header}>
        <NoClassesState />
      </ScrollScreen>
    );

  const footer = (
    <>
      {!hasMatch && (
        <Typography variant="caption" color="textSecondary" isCentered>
          {t('courseCalendar.match.noneMatched')}
        </Typography>
      )}
      <Button label={t('common.continue')} isDisabled={!hasMatch} onPress={() => onDone(matches)} />
    </>
  );
  const intro = (
    <View style={styles.intro}>
      <MascotBubble>
        <Typography>{t('courseCalendar.match.message')}</Typography>
      </MascotBubble>
    </View>
  );
  return (
    <Screen header={header}>
      <RowList
        ListHeaderComponent={intro}
        rows={matches.map((match) => ({ ...match, id: `course/${match.courseName}` }))}
        renderRow={renderMatch}
      />
      <ScreenFooter>{footer}</ScreenFooter>
      <ClassPickerSheet
        isVisible={editedCourse !== null}
        title={editedCourse || t('courseCalendar.match.unnamedCourse')}
        nullOptionTitle={t('courseCalendar.match.skip')}
        selectedId={matches.find(({ courseName }) => courseName === editedCourse)?.classId ?? null}
        onSelect={chooseClass}
        onClose={() => setEditedCourse(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: SPACING.md },
  choice: { maxWidth: '45%' },
});
