import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Presentation from 'lucide-react-native/icons/presentation';
import type { MaterialKind } from '../../api/generatedApi';
import type { Material } from '../../db/records';
import type { Tone } from '../../theme/tokens';

interface MaterialIcon {
  icon: LucideIcon;
  tone: Tone;
}

const ICONS_BY_KIND: Record<MaterialKind, MaterialIcon> = {
  syllabus: { icon: CalendarCheck, tone: 'primary' },
  notes: { icon: FileText, tone: 'success' },
  slides: { icon: Presentation, tone: 'warning' },
  guide: { icon: BookOpen, tone: 'primary' },
  recording: { icon: Mic, tone: 'danger' },
  other: { icon: File, tone: 'neutral' },
};

/** Returns the props of a material's IconTile. */
export function getMaterialIcon({
  kind,
  mimeType,
}: Pick<Material, 'kind' | 'mimeType'>): MaterialIcon {
  const isPhoto = kind !== 'syllabus' && mimeType.startsWith('image/');
  return isPhoto ? { icon: Image, tone: 'neutral' } : ICONS_BY_KIND[kind];
}
