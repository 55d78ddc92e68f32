import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { StorePlan } from '@/services/gateways';
import { api } from '@/store/api';

interface Billing {
  /** Undefined while loading, and empty when purchases are unavailable. */
  plans?: StorePlan[];
  isBusy: boolean;
  purchasePlan: (plan: StorePlan) => void;
  restorePurchase: () => void;
}

export function useBilling(): Billing {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { showToast } = useOverlays();
  const { run, isBusy } = useAction();
  const [plans, setPlans] = useState<StorePlan[]>();
  const [submitReceipt] = api.useSubmitReceiptMutation();
  useEffect(() => void billing.getPlans().then(setPlans, () => setPlans([])), [billing]);

  const redeemReceipt = async (receipt: string): Promise<void> => {
    const { subscription } = await submitReceipt({ receiptInput: { receipt } }).unwrap();
    showToast({ text: t(subscription.plan === 'plus' ? 'plans.welcome' : 'plans.expired') });
  };
  return {
    plans,
    isBusy,
    purchasePlan: (plan) =>
      run(() => billing.purchase(plan).then(async (receipt) => receipt && redeemReceipt(receipt))),
    restorePurchase: () =>
      run(() =>
        billing
          .restore()
          .then(async (receipt) =>
            receipt ? redeemReceipt(receipt) : showToast({ text: t('plans.nothingToRestore') }),
          ),
      ),
  };
}
