import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Account, CreditBalance } from '@/data/types';
import { CREDITS_PER_PACK } from '@/domain/products';
import { ThemeScope } from '@/theme/ThemeScope';
import { spacing } from '@/theme/tokens';
import { formatCount, formatNumber } from '@/utils/format';

import { getBalanceNote, getPlanTitle } from './balanceText';

export function BalanceCard({ account }: { account: Account }): ReactElement {
  const { balance, entitlement } = account;

  return (
    <ThemeScope filled>
      <Card color="background" style={styles.card}>
        <Row wrap spaceBetween>
          <View accessible>
            <Text variant="overline">{getPlanTitle(entitlement)}</Text>
            <Text variant="title">{formatCount(balance.availableCredits, 'credit')}</Text>
          </View>
          {entitlement.active ? (
            <Button
              pill
              label={`Buy ${CREDITS_PER_PACK}`}
              aria-label={`Buy ${CREDITS_PER_PACK} credits`}
              onPress={() => router.push('/credit-pack')}
            />
          ) : (
            <Button pill label="Get Pro" onPress={() => router.push('/paywall')} />
          )}
        </Row>
        <BalanceSplit balance={balance} />
        {balance.reservedCredits > 0 && (
          <Text variant="caption">
            {formatNumber(balance.reservedCredits)} of these reserved for new lessons
          </Text>
        )}
        <Text variant="caption">{getBalanceNote(account, new Date())}</Text>
      </Card>
    </ThemeScope>
  );
}

function BalanceSplit({
  balance: { subscriptionCredits, purchasedCredits },
}: {
  balance: CreditBalance;
}): ReactElement | null {
  const totalCredits = subscriptionCredits + purchasedCredits;
  if (totalCredits === 0) {
    return null;
  }
  return (
    <>
      <ProgressBar label="Share of subscription credits" progress={subscriptionCredits / totalCredits} />
      <Row wrap spaceBetween>
        <Text variant="caption">{formatNumber(subscriptionCredits)} subscription</Text>
        <Text variant="caption">{formatNumber(purchasedCredits)} purchased</Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
