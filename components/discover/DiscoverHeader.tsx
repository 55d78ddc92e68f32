import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VisibilityPill } from '@/components/privacy/visibilitySummary';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stacks';
import { GUTTERS } from '@/constants/layout';
import { useOverlays } from '@/context/OverlayContext';
import { useIsOffline } from '@/hooks/useConnection';
import { useHasLongText } from '@/hooks/useHasLongText';
import { useAppSelector } from '@/store/hooks';

import { countFilters } from './filters/filterRules';
import { FilterSheet } from './filters/FilterSheet';

export function DiscoverHeader(): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const hasLongText = useHasLongText();
  const filterCount = useAppSelector((state) => countFilters(state.discover.filters));
  return (
    <Column style={styles.header}>
      <Row>
        <AppText role="heading" variant="wordmark" style={styles.wordmark}>
          {t('common.appName')}
        </AppText>
        {!hasLongText && <VisibilityPill />}
        <IconButton
          icon="options-outline"
          label={t('discover.filters.open')}
          count={filterCount}
          isDisabled={useIsOffline()}
          onPress={() => showOverlay((close) => <FilterSheet onClose={close} />)}
        />
      </Row>
      {hasLongText && <VisibilityPill />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTERS.tab, paddingVertical: 10 },
  wordmark: { flexGrow: 1, marginLeft: 4 },
});
