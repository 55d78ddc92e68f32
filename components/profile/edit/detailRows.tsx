import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { LIMITS } from '@/constants/schema.generated';
import { useOwnProfile } from '@/context/MeContext';
import { type RenderOverlay, useOverlays } from '@/context/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useConnection';
import { formatOptions, listOptions } from '@/utils/options';

import { type ChoiceDetail, formatDetail, formatHeight } from '../details';
import { useProfileSave } from './useProfileSave';

const DEFAULT_HEIGHT_CM = 165;

/** A row of Edit profile whose editor is a sheet. */
function SheetRow({
  value,
  renderSheet,
  ...props
}: Pick<SettingsRowProps, 'icon' | 'label' | 'value'> & { renderSheet: RenderOverlay }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  return (
    <SettingsRow
      {...props}
      value={value || t('common.add')}
      valueColor={value ? 'secondary' : 'accentText'}
      isDisabled={useIsOffline()}
      onPress={() => showOverlay(renderSheet)}
    />
  );
}

export function ChoiceDetailRow({ detail }: { detail: ChoiceDetail }): ReactNode {
  const { t } = useTranslation();
  const { details } = useOwnProfile().fields;
  const saveProfile = useProfileSave();
  const label = t(`profile.details.${detail.name}`);
  const current = details[detail.name];
  return (
    <SheetRow
      icon={detail.icon}
      label={label}
      value={formatDetail(t, detail, details)}
      renderSheet={(close) => (
        <ChoiceSheet
          title={label}
          options={listOptions(t, detail.enumName)}
          initialValues={current ? [current] : []}
          maxCount={1}
          onSubmit={([value]) => saveProfile({ details: { ...details, [detail.name]: value } })}
          onClose={close}
        />
      )}
    />
  );
}

export function HeritageRow(): ReactNode {
  const { t } = useTranslation();
  const { heritageRegions } = useOwnProfile().fields;
  const saveProfile = useProfileSave();
  const label = t('profile.details.heritageRegions');
  return (
    <SheetRow
      icon="leaf-outline"
      label={label}
      value={formatOptions(t, 'HeritageRegion', heritageRegions)}
      renderSheet={(close) => (
        <ChoiceSheet
          title={label}
          options={listOptions(t, 'HeritageRegion')}
          initialValues={heritageRegions}
          maxCount={LIMITS.HeritageRegions.max}
          onSubmit={(values) => saveProfile({ heritageRegions: values })}
          onClose={close}
        />
      )}
    />
  );
}

export function HeightRow(): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  const { details } = useOwnProfile().fields;
  const saveProfile = useProfileSave();
  const label = t('profile.details.heightCm');
  const { min, max } = LIMITS.HeightCm;
  const heights = Array.from({ length: max - min + 1 }, (_, index) => ({
    value: String(min + index),
    label: formatHeight(t, min + index),
  }));
  const saveHeight = (value: string): void =>
    run(() => saveProfile({ details: { ...details, heightCm: value ? Number(value) : undefined } }));
  return (
    <SheetRow
      icon="resize-outline"
      label={label}
      value={details.heightCm ? formatHeight(t, details.heightCm) : undefined}
      renderSheet={(close) => (
        <PickerSheet
          title={label}
          options={[{ value: '', label: t('profile.notShown') }, ...heights]}
          initialValue={String(details.heightCm ?? DEFAULT_HEIGHT_CM)}
          onSubmit={saveHeight}
          onClose={close}
        />
      )}
    />
  );
}
