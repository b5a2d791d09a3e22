import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatCount } from '@/utils/format';

// Written by `npm run generate:licenses`.
import packageLicenses from './packageLicenses.json';

const ACKNOWLEDGEMENTS = [
  { title: 'Figtree', subtitle: 'Typeface by the Figtree Project Authors · SIL Open Font License 1.1' },
  { title: 'Material Design Icons', subtitle: 'Icons by Pictogrammers · Apache License 2.0' },
  { title: 'Flite', subtitle: 'Voices by Carnegie Mellon University · BSD-style licence' },
  { title: 'LAME', subtitle: 'MP3 encoder by the LAME project · GNU LGPL' },
];

export function LicenseList(): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const packages = Object.entries(packageLicenses);

  return (
    <Card list>
      {ACKNOWLEDGEMENTS.map((acknowledgement) => (
        <ListRow key={acknowledgement.title} {...acknowledgement} />
      ))}
      <ListRow
        title="App libraries"
        subtitle={formatCount(packages.length, 'library', 'libraries')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} title="App libraries" onClose={() => setIsSheetVisible(false)}>
        {packages.map(([packageName, license]) => (
          <ListRow key={packageName} title={packageName} subtitle={license} />
        ))}
      </Sheet>
    </Card>
  );
}
