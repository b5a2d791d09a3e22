import { describe, expect } from 'vitest';
import { countConcurrentStatuses } from '../../../../test/support/concurrency.ts';
import { it } from '../../../../test/support/fixtures.ts';
import { createFakeTransactionId } from '../../../../dev/FakePurchaseVerifier.ts';

describe('a subscription', () => {
  it.for([
    { plan: 'weekly', credits: 150, nextGrantAt: '2030-01-22T12:00:00.000Z' },
    { plan: 'monthly', credits: 240, nextGrantAt: '2030-02-15T12:00:00.000Z' },
    { plan: 'annual', credits: 240, nextGrantAt: '2030-02-15T12:00:00.000Z' },
  ])('to $plan grants $credits credits at once', async ({ plan, credits, nextGrantAt }, { user }) => {
    await user.purchaseProduct(plan);

    expect(await user.getAccount()).toMatchObject({
      entitlement: { plan, active: true, nextGrantAt },
      balance: { subscriptionCredits: credits },
    });
  });

  it("grants at once when the store's clock is ahead", async ({ user }) => {
    await user.verifyTransaction(createFakeTransactionId('weekly', new Date('2030-01-15T12:00:05Z')));

    expect(await user.getLedger()).toEqual(['grant 150']);
  });

  it('grants once under concurrent verifications', async ({ server, user }) => {
    const transactionId = createFakeTransactionId('monthly', server.clock.now());

    await countConcurrentStatuses(20, () => user.verifyTransaction(transactionId).expect(200));

    expect(await user.getLedger()).toEqual(['grant 240']);
  });

  it('is refused when the store does not know it', async ({ user }) => {
    const response = await user.verifyTransaction('monthly');

    expect(response.body.code).toBe('purchaseInvalid');
  });
});

describe('a change of plan', () => {
  it('grants nothing at once', async ({ server, user }) => {
    await user.purchaseProduct('weekly');
    await server.advanceTime({ days: 2 });

    await user.purchaseProduct('monthly');

    expect(await user.getLedger()).toEqual(['grant 150']);
  });

  it("grants the new plan's credits at the existing nextGrantAt", async ({ server, user }) => {
    await user.purchaseProduct('weekly');
    await server.advanceTime({ days: 2 });
    await user.purchaseProduct('monthly');

    await server.advanceTime({ days: 5 });

    expect(await user.getLedger()).toEqual(['grant 150', 'grant 240']);
  });

  it('is not undone when the earlier purchase is sent again', async ({ server, user }) => {
    const weeklyTransactionId = await user.purchaseProduct('weekly');
    await server.advanceTime({ days: 2 });
    await user.purchaseProduct('annual');

    const response = await user.verifyTransaction(weeklyTransactionId);

    expect(response.body.entitlement.plan).toBe('annual');
  });
});

describe('a pack', () => {
  it('is credited once under concurrent verifications', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 0 });
    const transactionId = createFakeTransactionId('pack', server.clock.now());

    await countConcurrentStatuses(20, () => user.verifyTransaction(transactionId).expect(200));

    expect(await user.getLedger()).toEqual(['purchase 100']);
  });

  it('is credited although Pro ended before its verification', async ({ server }) => {
    const user = await server.createProUser({ subscriptionCredits: 0 });
    await server.advanceTime({ months: 1 });

    await user.purchaseProduct('pack');

    expect(await user.getLedger()).toEqual(['purchase 100']);
  });

  it('is not credited again after account deletion', async ({ server }) => {
    const deletedUser = await server.createProUser();
    const transactionId = await deletedUser.purchaseProduct('pack');
    await deletedUser.api.delete('/account').expect(204);
    const user = await server.createUser();

    const response = await user.verifyTransaction(transactionId);

    expect(response.body.balance.purchasedCredits).toBe(0);
  });
});

describe('a restore', () => {
  it("activates a deleted account's subscription without a second grant", async ({ server }) => {
    const deletedUser = await server.createUser();
    const transactionId = await deletedUser.purchaseProduct('annual');
    await deletedUser.api.delete('/account').expect(204);
    const user = await server.createUser();

    const response = await user.verifyTransaction(transactionId);

    expect(response.body).toMatchObject({
      entitlement: { active: true },
      balance: { subscriptionCredits: 0 },
    });
  });

  it('attaches a subscription to only one of several accounts', async ({ server }) => {
    const users = [await server.createUser(), await server.createUser(), await server.createUser()];
    const transactionId = createFakeTransactionId('monthly', server.clock.now());

    const statusCounts = await countConcurrentStatuses(3, (index) =>
      users[index].verifyTransaction(transactionId),
    );

    expect(statusCounts).toEqual({ 200: 1, 409: 2 });
  });

  it('does not activate an expired subscription', async ({ server, user }) => {
    const transactionId = createFakeTransactionId('weekly', server.clock.now());
    server.purchaseVerifier.cancelSubscription(transactionId, server.clock.now());
    server.clock.advanceTime({ weeks: 2 });

    const response = await user.verifyTransaction(transactionId);

    expect(response.body.entitlement).toMatchObject({ plan: 'none', active: false });
  });
});
