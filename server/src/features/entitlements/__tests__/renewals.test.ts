import { describe, expect, vi } from 'vitest';
import { it } from '../../../../test/support/fixtures.ts';
import { grantPro } from '../service.ts';

describe('scheduled grants', () => {
  it('gives exactly 12 grants for a year of Annual', async ({ server, user }) => {
    const transactionId = await user.purchaseProduct('annual');
    server.purchaseVerifier.cancelSubscription(transactionId, server.clock.now());

    for (let weekIndex = 0; weekIndex < 60; weekIndex += 1) await server.advanceTime({ weeks: 1 });

    expect(await server.queryRows(`select from credit_ledger where type = 'grant'`)).toHaveLength(12);
  });

  it('caps the subscription balance at twice the grant', async ({ server, user }) => {
    await user.purchaseProduct('weekly');

    await server.advanceTime({ weeks: 1 });
    await server.advanceTime({ weeks: 1 });

    expect(await user.getLedger()).toEqual(['grant 150', 'grant 150', 'grant 150', 'expireRollover -150']);
  });

  it('never expires purchased credits', async ({ server, user }) => {
    await user.purchaseProduct('weekly');
    await user.purchaseProduct('pack');

    await server.advanceTime({ weeks: 5 });

    expect((await user.getAccount()).balance).toMatchObject({
      subscriptionCredits: 300,
      purchasedCredits: 100,
    });
  });

  it('catches up on the renewals of a period in which no worker ran', async ({ server, user }) => {
    await user.purchaseProduct('monthly');

    await server.advanceTime({ months: 2 });

    expect(await user.getLedger()).toEqual(['grant 240', 'grant 240', 'grant 240', 'expireRollover -240']);
  });
});

describe('the end of Pro', () => {
  it('keeps the credits of a cancelled subscription', async ({ server, user }) => {
    server.purchaseVerifier.cancelSubscription(await user.purchaseProduct('weekly'), server.clock.now());

    await server.advanceTime({ weeks: 1 });

    expect(await user.getAccount()).toMatchObject({
      entitlement: { active: false, nextGrantAt: null },
      balance: { subscriptionCredits: 150 },
    });
  });

  it('adds a new subscription to the frozen credits', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 40 });
    await server.advanceTime({ months: 3 });

    await user.purchaseProduct('weekly');

    expect((await user.getAccount()).balance.availableCredits).toBe(190);
  });

  it('is reversed when the app reports a renewal that the store confirmed late', async ({ server, user }) => {
    const transactionId = await user.purchaseProduct('weekly');
    vi.spyOn(server.purchaseVerifier, 'verifyTransaction').mockResolvedValueOnce({
      kind: 'storeUnavailable',
    });
    await server.advanceTime({ days: 8 });

    const response = await user.verifyTransaction(transactionId);

    expect(response.body).toMatchObject({
      entitlement: { active: true },
      balance: { subscriptionCredits: 300 },
    });
  });

  it('comes after one period when support granted it', async ({ server, user }) => {
    await grantPro(server.context, user.id, 'monthly');

    await server.advanceTime({ months: 1 });

    expect(await user.getAccount()).toMatchObject({
      entitlement: { active: false },
      balance: { subscriptionCredits: 240 },
    });
  });
});
