import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import styles from './tabs.module.css';

interface TabsProps {
  label: string;
  tabs: readonly { path: string; label: string }[];
}

export function Tabs({ label, tabs }: TabsProps): ReactNode {
  return (
    <nav aria-label={label} className={styles.tabs}>
      {tabs.map((tab) => (
        <NavLink key={tab.path} to={tab.path} className={styles.tab}>
          {tab.label}
        </NavLink>
      ))}
    </nav>
  );
}
