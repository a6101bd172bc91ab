import { createFakeBilling } from '../fakeBilling';

export default function createBilling() {
  const { getPlan, purchase, restore, manage } = createFakeBilling();
  return {
    getPlan: jest.fn(getPlan),
    purchase: jest.fn(purchase),
    restore: jest.fn(restore),
    manage: jest.fn(manage),
  };
}
