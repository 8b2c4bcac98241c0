import type { Role } from '@branchline/domain/accounts/roles';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';

export interface Tab {
  label: string;
  icon: LucideIcon;
  path: string;
  /** The first path segments of the other screens that belong to this tab. */
  sections: string[];
}

const HOME: Tab = { label: 'Home', icon: House, path: '/', sections: [] };
const TABS: Tab[] = [
  HOME,
  { label: 'Tasks', icon: ListChecks, path: '/tasks', sections: ['assignments', 'schedules', 'plan'] },
  { label: 'Audits', icon: ClipboardCheck, path: '/audits', sections: ['checklists'] },
  { label: 'People', icon: Users, path: '/people', sections: ['shifts', 'clock', 'leave'] },
  { label: 'Training', icon: GraduationCap, path: '/training', sections: [] },
  { label: 'Alerts', icon: Bell, path: '/alerts', sections: [] },
];

export const tabsFor = (role: Role): Tab[] => TABS.filter((tab) => role !== 'staff' || tab.path !== '/audits');

export function tabAt(pathname: string): Tab {
  const section = pathname.split('/')[1] ?? '';
  return TABS.find((tab) => tab.path === `/${section}` || tab.sections.includes(section)) ?? HOME;
}
