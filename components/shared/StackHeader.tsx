import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from '~/components/ui/ScreenHeader';

import { SyncBanner } from './SyncBanner';

interface StackHeaderProps {
  title?: string;
  right?: ReactNode;
}

export function StackHeader({ title, right }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ScreenHeader title={title} right={right} onBack={() => navigation.goBack()} />
      <SyncBanner />
    </>
  );
}
