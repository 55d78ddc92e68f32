import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';

import { RADII } from '@/constants/layout';
import { useOverlays } from '@/context/OverlayContext';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface Question {
  icon: IconName;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmDialog({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (isConfirmed: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Modal
      visible
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={() => onAnswer(false)}
      contentContainerStyle={[
        styles.dialog,
        { backgroundColor: colors.surface1, borderColor: colors.border },
      ]}
    >
      <ScrollView role="alertdialog" aria-label={question.title} contentContainerStyle={styles.content}>
        <IconTile icon={question.icon} size={52} color={question.isDestructive ? 'error' : 'accentText'} />
        <AppText role="heading" variant="subtitle">
          {question.title}
        </AppText>
        <AppText color="secondary" style={styles.description}>
          {question.description}
        </AppText>
        <ButtonRow>
          <Button
            variant="secondary"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            variant={question.isDestructive ? 'destructive' : 'primary'}
            label={question.confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      </ScrollView>
    </Modal>
  );
}

/** Returns a function that asks a question in a dialog and resolves to whether the member confirmed. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const { showOverlay } = useOverlays();
  return (question) =>
    new Promise((resolve) => {
      showOverlay((close) => (
        <ConfirmDialog
          question={question}
          onAnswer={(isConfirmed) => {
            close();
            resolve(isConfirmed);
          }}
        />
      ));
    });
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: 340,
    maxWidth: '92%',
    maxHeight: '90%',
    borderRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
  },
  content: { gap: 12, padding: 22 },
  description: { marginTop: -4, marginBottom: 8 },
});
