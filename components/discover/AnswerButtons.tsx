import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stacks';
import { useIsOffline } from '@/hooks/useConnection';
import { useHasLongText } from '@/hooks/useHasLongText';

interface AnswerButtonsProps {
  name?: string;
  onAnswer: (isLike: boolean) => void;
  /** Goes between Pass and Like. */
  children?: ReactNode;
}

export function AnswerButtons({ name, onAnswer, children }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasIcons = !(useHasLongText() && children);
  const getProps = (
    label: string,
  ): Pick<ButtonProps, 'label' | 'accessibleName' | 'isDisabled' | 'style'> => ({
    label,
    accessibleName: name && `${label}: ${name}`,
    isDisabled: isOffline,
    style: styles.button,
  });
  return (
    <Row>
      <Button
        {...getProps(t('discover.pass'))}
        variant="secondary"
        icon={hasIcons ? 'close' : undefined}
        onPress={() => onAnswer(false)}
      />
      {children}
      <Button
        {...getProps(t('discover.like'))}
        variant="accent"
        icon={hasIcons ? 'heart' : undefined}
        onPress={() => onAnswer(true)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 6 },
});
