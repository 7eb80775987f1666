import type { LucideIcon } from 'lucide-react-native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { StudySetType } from '../../api/generatedApi';
import type { Tone } from '../../theme/tokens';

/** The props of each type's IconTile. */
export const STUDY_SET_ICONS: Record<StudySetType, { icon: LucideIcon; tone: Tone }> = {
  flashcards: { icon: Layers, tone: 'primary' },
  questions: { icon: ListChecks, tone: 'success' },
  summary: { icon: ScrollText, tone: 'warning' },
  practice_exam: { icon: Timer, tone: 'danger' },
  guide: { icon: BookMarked, tone: 'primary' },
  drill: { icon: Target, tone: 'success' },
};

export type SizeOption = number | 'all';

/** A summary or a guide has no size. */
export const SIZE_CHOICES: Partial<
  Record<StudySetType, { options: SizeOption[]; initialOption: SizeOption }>
> = {
  flashcards: { options: [10, 20, 40, 'all'], initialOption: 'all' },
  questions: { options: [5, 10, 20, 30], initialOption: 10 },
  practice_exam: { options: [10, 20, 30, 50], initialOption: 20 },
  drill: { options: [5, 10, 20], initialOption: 10 },
};
