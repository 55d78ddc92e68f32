import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';

import { useRevealNotice } from '@/components/privacy/useRevealNotice';
import { BareInput } from '@/components/ui/BareInput';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { ScreenFooter } from '@/components/ui/ScreenParts';
import { Row } from '@/components/ui/Stacks';
import { LIMITS } from '@/constants/schema.generated';
import { FONT_FAMILIES } from '@/constants/typography';
import { useOverlays } from '@/context/OverlayContext';
import { useColors } from '@/context/ThemeContext';
import type { Conversation } from '@/store/api/generated';
import { selectHasWritten } from '@/store/api/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { messageQueued } from '@/store/slices/outbox';
import { countCharacters, truncateText } from '@/utils/text';

import { useMessageDraft } from '../useMessageDraft';

export function Composer({
  conversation: { id, displayName, isMatch },
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { showToast } = useOverlays();
  const confirmReveal = useRevealNotice();
  const [draft, setDraft] = useMessageDraft(id);
  const hasWritten = useAppSelector((state) => selectHasWritten(state, id));
  const { max } = LIMITS.MessageBody;
  const length = countCharacters(draft);

  const sendDraft = async (): Promise<void> => {
    if (!isMatch && !hasWritten && !(await confirmReveal('reply'))) return;
    dispatch(
      messageQueued({
        clientId: randomUUID(),
        conversationId: id,
        body: truncateText(draft, max),
        createdAt: new Date().toISOString(),
      }),
    );
    setDraft('');
    if (length > max) showToast({ text: t('chat.trimmed', { max }) });
  };

  return (
    <ScreenFooter hasBorder>
      {length > max && <Note icon="alert-circle" color="error" text={t('chat.tooLong', { max })} />}
      <Row style={styles.row}>
        <BareInput
          aria-label={t('chat.messageLabel')}
          placeholder={t('chat.placeholder', { name: displayName })}
          value={draft}
          onChangeText={setDraft}
          multiline
          style={[
            styles.input,
            { backgroundColor: colors.surface1, borderColor: colors.border },
            draft === '' && styles.emptyInput,
          ]}
        />
        <IconButton
          icon="arrow-up"
          variant="inverted"
          size={48}
          label={t('chat.send')}
          isDisabled={length === 0}
          onPress={() => void sendDraft()}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: 48,
    maxHeight: 140,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: 24,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    lineHeight: 22,
  },
  emptyInput: { height: 26 + 22 * PixelRatio.getFontScale() },
});
