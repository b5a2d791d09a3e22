import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { NoticeList } from '@/components/notices/NoticeList';
import { BrandHero } from '@/components/ui/BrandHero';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';

import { LicenseList } from './LicenseList';

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<ScreenHeader title="About" />}>
      <BrandHero title="Rehear" subtitle={version && `Version ${version}`} />
      <SectionHeading title="Good to know" />
      <NoticeList />
      <SectionHeading title="Open-source licences" />
      <LicenseList />
    </Screen>
  );
}
