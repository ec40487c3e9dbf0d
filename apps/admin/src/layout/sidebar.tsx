import type { ReactNode } from 'react';
import {
  IoFlagOutline,
  IoGlobeOutline,
  IoHourglassOutline,
  IoList,
  IoPulse,
  IoSwapHorizontal,
} from 'react-icons/io5';
import { NavLink } from 'react-router';
import { Logo } from '../components/ui/index.ts';
import { useCaseCountsQuery } from '../features/cases/queries.ts';
import { AccountRow } from './account-row.tsx';
import styles from './sidebar.module.css';

export function Sidebar(): ReactNode {
  const counts = useCaseCountsQuery().data;
  const links = [
    { path: '/disputes', label: 'Disputes', icon: IoFlagOutline, caseCount: counts?.open },
    { path: '/overdue', label: 'Overdue reviews', icon: IoHourglassOutline, caseCount: counts?.overdue },
    { path: '/availability', label: 'Availability', icon: IoGlobeOutline },
    { path: '/rates', label: 'Rates', icon: IoSwapHorizontal },
    { path: '/operations', label: 'Operations', icon: IoPulse },
    { path: '/audit', label: 'Audit log', icon: IoList },
  ];

  return (
    <header className={styles.sidebar}>
      <a href="#content" className={styles.skipLink}>
        Skip to content
      </a>
      <div className={styles.logo}>
        <Logo />
      </div>
      <nav aria-label="Console" className={styles.navigation}>
        {links.map(({ path, label, icon: Icon, caseCount = 0 }) => (
          <NavLink key={path} to={path} className={styles.link}>
            <Icon aria-hidden size={18} />
            {label} {caseCount > 0 && <span className={styles.count}>{caseCount}</span>}
          </NavLink>
        ))}
      </nav>
      <AccountRow className={styles.account} />
    </header>
  );
}
