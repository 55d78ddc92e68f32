import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import type { FontWeight } from '@/constants/typography';

import { AppText } from './AppText';
import { Column } from './Stacks';

interface TitleBlockProps {
  title: string;
  description?: string;
  color?: ColorName;
  weight?: FontWeight;
}

/** A title with one grey sentence under it, which fills the middle of a row. */
export function TitleBlock({ title, description, color, weight = 'bold' }: TitleBlockProps): ReactNode {
  return (
    <Column gap={1} isFilling>
      <AppText variant={weight === 'bold' ? 'button' : 'body'} weight={weight} color={color}>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="caption" color="secondary">
          {description}
        </AppText>
      )}
    </Column>
  );
}
