import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppearance, type ThemePreference } from '../../theme/theme';
import { AccountSettings } from './AccountSettings';
import { CalendarSettings } from './CalendarSettings';
import { DataSettings } from './DataSettings';
import { PlanCard } from './PlanCard';
import { ReminderSettings } from './ReminderSettings';
import { TermSettings } from './TermSettings';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { preference, setPreference } = useAppearance();
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.title')} />}>
      <OfflineBanner />
      <PlanCard />
      <Section title={t('settings.sections.term')}>
        <TermSettings />
      </Section>
      <Section title={t('settings.sections.calendars')}>
        <CalendarSettings />
      </Section>
      <Section title={t('settings.sections.reminders')}>
        <ReminderSettings />
      </Section>
      <Section title={t('settings.sections.appearance')}>
        <SegmentedControl
          options={THEME_PREFERENCES}
          value={preference}
          getLabel={(option) => t(`settings.themes.${option}`)}
          onChange={setPreference}
        />
      </Section>
      <Section title={t('settings.sections.account')}>
        <AccountSettings />
      </Section>
      <Section title={t('settings.sections.data')}>
        <DataSettings />
      </Section>
    </ScrollScreen>
  );
}
