import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { Skeleton } from '../../components/Skeleton';
import type { ClassRecord, Item } from '../../db/records';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import { getClassLabel } from '../classes/classes.rules';
import { useSyllabusStep } from '../items/useSyllabusStep';
import type { HomeSummary } from './home.endpoints';
import { AGENDA_PATH, OVERDUE_PATH } from './homePaths';

const SKELETON_HEIGHTS = [146];

function SyllabusHero({ classRecord }: { classRecord: ClassRecord }): ReactNode {
  const { t } = useTranslation();
  const step = useSyllabusStep(classRecord.id);
  if (!step) return <Skeleton heights={SKELETON_HEIGHTS} />;

  return (
    <HeroCard
      overline={joinDetails(t('home.hero.nextStep'), getClassLabel(classRecord))}
      title={t(`home.hero.${step.name}.title`)}
      pose={step.pose}
      action={{ ...step.action, label: t(`home.hero.${step.name}.action`) }}
    />
  );
}

function NextItemHero({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useClock();

  return (
    <HeroCard
      overline={joinDetails(t('home.hero.upNext'), item.dueAt && formatInstant(item.dueAt))}
      title={item.title}
      action={{
        label: t('home.hero.open'),
        icon: ArrowRight,
        onPress: () => router.navigate(`/item/${item.id}`),
      }}
    />
  );
}

/** The class to set up first, while no class has an item. */
export function findFirstSetupClass({
  activeClasses,
  classesWithoutItems,
}: HomeSummary): ClassRecord | undefined {
  return classesWithoutItems.length === activeClasses.length ? classesWithoutItems[0] : undefined;
}

/** The next deadline, or what to do when there is none. */
export function DeadlineHero({ summary }: { summary: HomeSummary }): ReactNode {
  const { t } = useTranslation();
  const { overdue, dueToday, dueInSevenDays } = summary;
  const nextItem = dueToday.items[0] ?? dueInSevenDays.items[0];
  const setupClass = findFirstSetupClass(summary);
  if (nextItem) return <NextItemHero item={nextItem} />;
  if (setupClass) return <SyllabusHero classRecord={setupClass} />;
  if (overdue.totalCount > 0)
    return (
      <HeroCard
        overline={t('home.hero.nothingDue')}
        title={t('home.hero.behind.title')}
        pose="thinking"
        action={{
          label: t('home.hero.behind.action'),
          onPress: () => router.navigate(OVERDUE_PATH),
        }}
      />
    );

  return (
    <HeroCard
      overline={t('home.hero.nothingDue')}
      title={t('home.hero.caughtUp.title')}
      pose="celebrating"
      action={{
        label: t('home.hero.caughtUp.action'),
        onPress: () => router.navigate(AGENDA_PATH),
      }}
    />
  );
}
