import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '@/components/common/useConfirmedAction';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { SettingsRowProps } from '@/components/ui/SettingsRow';
import { useOverlays } from '@/context/OverlayContext';
import { useIsOffline } from '@/hooks/useConnection';
import { memberRemoved } from '@/store/actions';
import { api } from '@/store/api';
import type { MemberReference } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';

import { ReportSheet } from './ReportSheet';

interface SafetyTarget {
  reference: MemberReference;
  /** Absent for a masked like. */
  name?: string;
  /** Needed when `reference` is not itself a user id. */
  userId?: string;
  onBlocked?: () => void;
}

export interface SafetyActions {
  openReport: () => void;
  confirmBlock: () => void;
  /** Opens a menu of `items`, followed by Report and Block. */
  openMenu: (items: SettingsRowProps[]) => void;
}

export function useSafetyActions({
  reference,
  name,
  userId = reference.id,
  onBlocked,
}: SafetyTarget): SafetyActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showOverlay } = useOverlays();
  const confirmAndRun = useConfirmedAction();
  const isOffline = useIsOffline();
  const [blockMember] = api.useBlockMemberMutation();

  const sendBlock = async (): Promise<void> => {
    await blockMember({ memberReference: reference }).unwrap();
    onBlocked?.();
    dispatch(memberRemoved(userId));
  };
  const offerBlock = (title: string, cancelLabel: string): void =>
    confirmAndRun(
      {
        icon: 'ban-outline',
        title,
        description: t('safety.block.description'),
        confirmLabel: t('safety.block.label'),
        cancelLabel,
        isDestructive: true,
      },
      sendBlock,
      t('safety.block.done'),
    );

  const confirmBlock = (): void => offerBlock(t('safety.block.title'), t('common.cancel'));
  const openReport = (): void =>
    showOverlay((close) => (
      <ReportSheet
        target={reference}
        onClose={close}
        onReported={() => offerBlock(t('safety.report.offerBlock'), t('common.notNow'))}
      />
    ));

  const openMenu = (items: SettingsRowProps[]): void => {
    const allItems: SettingsRowProps[] = [
      ...items,
      { icon: 'flag-outline', label: t('safety.report.label'), isDestructive: true, onPress: openReport },
      { icon: 'ban-outline', label: t('safety.block.label'), isDestructive: true, onPress: confirmBlock },
    ];
    showOverlay((close) => (
      <MenuSheet
        title={name ?? t('likes.someone')}
        items={allItems.map((item) => ({ ...item, isDisabled: isOffline }))}
        onClose={close}
      />
    ));
  };
  return { openReport, confirmBlock, openMenu };
}
