import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { addDays } from '../../lib/time';
import { useServices } from '../../services/ServicesContext';
import { useClock } from '../../store/ClockContext';
import { END_OF_DAY } from '../items/itemDefaults';
import { formatReminderBody } from '../reminders/formatReminderBody';

export function RemindersStep({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { today, formatTime } = useClock();
  const sampleBody = formatReminderBody(
    t('onboarding.reminders.sampleClass'),
    'assignment',
    { date: addDays(today, 1), time: END_OF_DAY },
    formatTime,
  );
  const footer = (
    <>
      <Button
        label={t('onboarding.reminders.enable')}
        icon={BellRing}
        onPress={() => notifications.requestPermission().finally(onDone)}
      />
      <TextButton label={t('common.notNow')} onPress={onDone} />
    </>
  );
  return (
    <ScrollScreen
      header={
        <TabHeader
          overline={t('onboarding.step', { stepNumber: 2 })}
          title={t('onboarding.reminders.title')}
        />
      }
      footer={footer}
    >
      <View style={styles.content}>
        <View>
          <EmptyState
            pose="celebrating"
            title={t('onboarding.reminders.headline')}
            message={t('onboarding.reminders.message')}
          />
        </View>
        <View aria-hidden>
          <ListGroup>
            <ListRow
              leading={<IconTile icon={BellRing} />}
              title={t('onboarding.reminders.sampleTitle')}
              subtitle={sampleBody}
            />
          </ListGroup>
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
