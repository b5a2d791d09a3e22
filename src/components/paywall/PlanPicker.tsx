import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import {
  calculateAnnualSavingPercent,
  GRANT_CREDITS,
  PLAN_LABELS,
  PRO_PLANS,
  type Products,
  type ProPlan,
} from '@/domain/products';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface PlanPickerProps {
  products: Products;
  selectedPlan: ProPlan;
  activePlan: ProPlan | null;
  onSelect: (plan: ProPlan) => void;
}

export function PlanPicker(props: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {PRO_PLANS.map((plan) => (
        <PlanOption key={plan} plan={plan} {...props} />
      ))}
    </View>
  );
}

function PlanOption({
  plan,
  products,
  selectedPlan,
  activePlan,
  onSelect,
}: PlanPickerProps & { plan: ProPlan }): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useWindowLayout();
  const isSelected = plan === selectedPlan;
  const savingPercent = plan === 'annual' ? calculateAnnualSavingPercent(products) : 0;

  const price = (
    <View style={!hasLargeText && styles.trailingPrice}>
      <Text variant="row">{products[plan].formattedPrice}</Text>
      <Text variant="footnote" color="textSecondary">
        a {PLAN_LABELS[plan].billingPeriod}
      </Text>
    </View>
  );

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(plan)}
      style={[styles.option, { borderColor: isSelected ? colors.primary : colors.surface }]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.description}>
        <Row wrap>
          <Text variant="row">{PLAN_LABELS[plan].name}</Text>
          {plan === activePlan && <Badge label="Current" tone="primary" />}
          {savingPercent > 0 && <Badge label={`Save ${savingPercent}%`} tone="success" />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {GRANT_CREDITS[plan]} credits {PLAN_LABELS[plan].grantSchedule}
        </Text>
        {hasLargeText && price}
      </View>
      {!hasLargeText && price}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 2,
  },
  description: { flex: 1 },
  trailingPrice: { alignItems: 'flex-end' },
});
