import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TOUCH_TARGET } from '@/constants/layout';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stacks';
import { TitleBlock } from './TitleBlock';

interface NoticeCardProps {
  icon: IconName;
  title: string;
  description?: string;
  color?: ColorName;
  children?: ReactNode;
}

/** Explains a state, with its actions underneath. */
export function NoticeCard({
  icon,
  title,
  description,
  color = 'accentText',
  children,
}: NoticeCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap={12}>
        <IconTile icon={icon} size={TOUCH_TARGET} color={color} />
        <TitleBlock title={title} description={description} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 12 },
});
