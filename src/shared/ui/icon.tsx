import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Menu from 'lucide-react-native/icons/menu';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from './theme';
import { useColors } from './theme-context';

// Icons are imported individually because Metro does not tree-shake the package root.
const ICONS = {
  scrollDown: ArrowDown,
  rules: BookOpen,
  calendar: Calendar,
  otherDay: CalendarClock,
  check: Check,
  expand: ChevronDown,
  back: ChevronLeft,
  forward: ChevronRight,
  alert: CircleAlert,
  success: CircleCheck,
  excluded: CircleMinus,
  question: CircleQuestionMark,
  duplicate: Copy,
  more: Ellipsis,
  home: House,
  info: Info,
  menu: Menu,
  edit: Pencil,
  add: Plus,
  delete: Trash,
  increase: TrendingUp,
  close: X,
} satisfies Record<string, LucideIcon>;

export type IconName = keyof typeof ICONS;

type IconProps = { name: IconName; color?: ColorName; size?: number };

/** Decorative: the accompanying text or control label carries the meaning. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
