import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Stacks';
import { containsTamil } from '@/utils/text';

interface NameLineProps {
  name: string;
  age?: number;
  isVerified?: boolean;
  variant?: 'title' | 'header' | 'button';
}

/** A long name is shortened, and the age and the badge stay in view. */
export function NameLine({ name, age, isVerified, variant = 'button' }: NameLineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={layout.shrink}>
      <AppText variant={variant} numberOfLines={1} style={layout.shrink}>
        {name}
      </AppText>
      {age !== undefined && (
        <AppText
          variant={containsTamil(name) && variant === 'title' ? 'subtitle' : variant}
          style={layout.rigid}
        >{`, ${age}`}</AppText>
      )}
      {isVerified && (
        <View accessible role="img" aria-label={t('common.verified')} style={styles.badge}>
          <Icon name="checkmark-circle" size={variant === 'title' ? 22 : 17} color="verified" />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { marginLeft: 6 },
});
