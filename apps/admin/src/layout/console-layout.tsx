import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { useSessionStore } from '../api/session.ts';
import { SignInPage } from '../features/sign-in/sign-in-page.tsx';
import styles from './console-layout.module.css';
import { Sidebar } from './sidebar.tsx';

/** Sign-in replaces the page without a redirect, so a link to a case opens that case afterwards. */
export function ConsoleLayout(): ReactNode {
  const isSignedIn = useSessionStore((session) => session.token !== null);
  if (!isSignedIn) return <SignInPage />;
  return (
    <div className={styles.layout}>
      <div className={styles.sidebarColumn}>
        <Sidebar />
      </div>
      <main id="content" tabIndex={-1} className={styles.content}>
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
