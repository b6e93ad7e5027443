import { createMemoryDeviceState } from '../../../dev/createMemoryDeviceState';
import { FakeClock } from '../../../test/FakeClock';
import { BillingError } from './billing';
import { EntitlementService } from './EntitlementService';

const FREE = {
  tier: 'Free',
  productId: null,
  expiresAt: null,
  lastCheckedAt: '2026-01-15T12:00:00Z',
};
const PRO = { ...FREE, tier: 'Pro', productId: 'pro.month', expiresAt: '2026-01-16T12:00:00Z' };

function createService(billing, deviceState = createMemoryDeviceState()) {
  const clock = new FakeClock();
  const service = new EntitlementService({
    billing,
    clock,
    deviceState,
    countProjects: async () => 2,
  });
  return { clock, deviceState, service };
}

test('the stored entitlement is used when the check fails', async () => {
  const first = createService({ getEntitlement: async () => PRO });
  await first.service.refresh();
  const offline = { getEntitlement: () => Promise.reject(new BillingError('offline')) };
  const { service } = createService(offline, first.deviceState);
  await service.loadStored();
  await service.refresh();
  expect(service.getTier()).toBe('Pro');
});

test('Pro ends when it expires', async () => {
  const { clock, service } = createService({ getEntitlement: async () => PRO });
  await service.refresh();
  await clock.advance(86_400_000);
  expect(service.getTier()).toBe('Free');
});

test('a check that began before a purchase does not undo it', async () => {
  let answerCheck;
  const { service } = createService({
    getEntitlement: () => new Promise((resolve) => (answerCheck = resolve)),
    purchase: async () => ({ status: 'purchased', entitlement: PRO }),
  });
  const refresh = service.refresh();
  await service.purchase('pro.month');
  answerCheck(FREE);
  await refresh;
  expect(service.getTier()).toBe('Pro');
});
