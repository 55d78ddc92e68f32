import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOverlays } from '@/context/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { api } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { answersCleared, filtersApplied } from '@/store/slices/discover';

import { countFilters } from './filters/filterRules';
import { FilterSheet } from './filters/FilterSheet';

export function DiscoverEmpty(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showOverlay } = useOverlays();
  const { run, isBusy } = useAction();
  const isOffline = useIsOffline();
  const hasFilters = useAppSelector((state) => countFilters(state.discover.filters) > 0);
  const [resetPasses] = api.useResetPassesMutation();

  const widenFilters = (): void => {
    if (hasFilters) dispatch(filtersApplied({ filters: {} }));
    else showOverlay((close) => <FilterSheet onClose={close} />);
  };
  const showPassedProfiles = async (): Promise<void> => {
    await resetPasses().unwrap();
    dispatch(answersCleared());
  };
  return (
    <EmptyState
      title={t('discover.empty.title')}
      description={t(hasFilters ? 'discover.empty.filtered' : 'discover.empty.unfiltered')}
    >
      <Button label={t('discover.empty.widen')} isDisabled={isOffline} onPress={widenFilters} />
      <Button
        variant="tertiary"
        label={t('discover.empty.showPassed')}
        isBusy={isBusy}
        isDisabled={isOffline}
        onPress={() => run(showPassedProfiles, t('discover.empty.passesReset'))}
      />
    </EmptyState>
  );
}
