import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppStage, type AppStage } from '../src/hooks/use-app-stage';

const START_ROUTES: Record<AppStage, string> = {
  onboarding: '/welcome',
  recovery: '/recover',
  signIn: '/sign-in',
  main: '/home',
};

export default function StartRoute(): ReactNode {
  return <Redirect href={START_ROUTES[useAppStage()]} />;
}
