import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { OptionCard } from '@/components/ui/OptionCard';
import { ValueSlider } from '@/components/ui/ValueSlider';
import { ENUM_VALUES, LIMITS } from '@/constants/schema.generated';
import { useMe } from '@/context/MeContext';
import type { AutoRelease } from '@/store/api/generated';

import { PrivacyEditor } from './PrivacyEditor';

const ICONS: Record<AutoRelease, IconName> = {
  never: 'lock-closed-outline',
  on_match: 'heart-outline',
  after_messages: 'chatbubbles-outline',
};

export function AutoReleaseScreen(): ReactNode {
  const { t } = useTranslation();
  const { privacy } = useMe();
  const [rule, setRule] = useState(privacy.autoRelease);
  const [messageCount, setMessageCount] = useState(privacy.autoReleaseN);
  const sliderLabel = t('privacy.autoRelease.messageCount');
  return (
    <PrivacyEditor
      title={t('privacy.autoRelease.title')}
      update={{ autoRelease: rule, autoReleaseN: messageCount }}
    >
      {ENUM_VALUES.AutoRelease.map((value) => (
        <OptionCard
          key={value}
          icon={ICONS[value]}
          title={t(`privacy.autoRelease.${value}.title`)}
          description={t(`privacy.autoRelease.${value}.description`, { total: messageCount })}
          isSelected={rule === value}
          onPress={() => setRule(value)}
        />
      ))}
      {rule === 'after_messages' && (
        <Card label={sliderLabel} value={String(messageCount)}>
          <ValueSlider
            label={sliderLabel}
            value={messageCount}
            range={LIMITS.AutoReleaseN}
            onChange={setMessageCount}
          />
        </Card>
      )}
      <Note icon="information-circle-outline" text={t('privacy.autoRelease.note')} />
    </PrivacyEditor>
  );
}
