import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { WHITE } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

import type { IconName } from './Icon';
import { InertView } from './InertView';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_COLORS = { thumbColor: WHITE, activeThumbColor: WHITE };

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function SwitchRow({ checked, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable role="switch" aria-checked={checked} onPress={() => onChange(!checked)}>
      <ListRow
        {...rowProps}
        trailing={
          <InertView>
            <Switch
              value={checked}
              trackColor={{ false: colors.outline, true: colors.primary }}
              {...THUMB_COLORS}
            />
          </InertView>
        }
      />
    </Touchable>
  );
}
