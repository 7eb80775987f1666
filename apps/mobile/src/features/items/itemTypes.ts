import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ItemType } from '../../api/generatedApi';

export const ITEM_TYPES: ItemType[] = ['assignment', 'exam', 'quiz', 'reading', 'other'];

export const ITEM_TYPE_ICONS: Record<ItemType, LucideIcon> = {
  assignment: PencilLine,
  exam: GraduationCap,
  quiz: ListChecks,
  reading: BookOpen,
  other: Flag,
};
