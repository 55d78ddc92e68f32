import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryFallback, type QueryStatus } from '@/components/common/QueryFallback';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Column, layout, Row } from '@/components/ui/Stacks';
import { Tag } from '@/components/ui/Tag';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { GUTTERS } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { formatAge } from '@/utils/dates';
import { getErrorCode } from '@/utils/errors';

import { useIsWideConsole } from './useIsWideConsole';
import { useShortcuts } from './useShortcuts';

/** Stands for a case that is loading, failed to load, or has left the queue. */
export function CaseFallback({ query, onClosed }: { query: QueryStatus; onClosed: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.fill, styles.top]}>
      <ScreenBody gutter="form">
        {getErrorCode(query.error) === 'not_found' ? (
          <EmptyState kolam="small" title={t('staff.gone')} description={t('errors.already_decided')}>
            <Button label={t('staff.next')} onPress={onClosed} />
          </EmptyState>
        ) : (
          <QueryFallback query={query} skeleton={<RowsSkeleton rowHeight={140} />} />
        )}
      </ScreenBody>
    </View>
  );
}

interface CaseLayoutProps {
  title: string;
  subtitle: string;
  createdAt: string;
  left: ReactNode;
  right: ReactNode;
  question: string;
  hint: string;
  onSkip: () => void;
  /** The decision buttons. */
  children: ReactNode;
}

export function CaseLayout({
  title,
  subtitle,
  createdAt,
  left,
  right,
  question,
  hint,
  onSkip,
  children,
}: CaseLayoutProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isWide = useIsWideConsole();
  useShortcuts({ s: onSkip });
  return (
    <>
      <ScreenBody gutter="form">
        <Row isWrapping style={[layout.spread, isWide && styles.top]}>
          <View style={layout.shrink}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="secondary">{subtitle}</AppText>
          </View>
          <Tag
            icon="time-outline"
            color="plus"
            text={t('staff.pendingFor', { age: formatAge(t, createdAt) })}
          />
        </Row>
        <View style={[styles.columns, isWide && styles.wideColumns]}>
          <Column isFilling={isWide}>{left}</Column>
          <Column isFilling={isWide}>{right}</Column>
        </View>
      </ScreenBody>
      <Row
        isWrapping
        style={[styles.decisionBar, { backgroundColor: colors.surface1, borderColor: colors.border }]}
      >
        {isWide && <TitleBlock title={question} description={hint} />}
        <Button
          variant="tertiary"
          shortcutKey={isWide ? 's' : undefined}
          label={t('common.skip')}
          onPress={onSkip}
        />
        {children}
      </Row>
    </>
  );
}

/** A button of the decision bar, with its keyboard shortcut. */
export function DecisionButton({ shortcutKey, ...props }: ButtonProps & { shortcutKey: string }): ReactNode {
  const isWide = useIsWideConsole();
  useShortcuts({ [shortcutKey]: props.isDisabled ? undefined : props.onPress });
  return (
    <Button
      {...props}
      shortcutKey={isWide ? shortcutKey : undefined}
      style={isWide ? styles.wideButton : layout.grow}
    />
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: 18 },
  columns: { gap: 24, marginTop: 10 },
  wideColumns: { flexDirection: 'row' },
  decisionBar: {
    paddingHorizontal: GUTTERS.form,
    paddingVertical: 14,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  wideButton: { minWidth: 180 },
});
